import axios from 'axios';

const TIMEOUT_MS = 10_000;

/** `code` is the server's, or `network`, `timeout`, `server` or `signed_out`. */
export class ApiError extends Error {
  constructor({ code, status = null, retryAfterSec = null }) {
    super(`The request failed: ${code}`);
    this.name = 'ApiError';
    Object.assign(this, { code, status, retryAfterSec });
  }
}

// The axios error is left behind: it holds the request, with its token and ledger contents.
function toApiError({ code, request, response }) {
  if (!response) {
    // React Native on Android reports its own timeout as a network error with this text.
    const timedOut = code === 'ETIMEDOUT' || request?.responseText === 'timeout';
    return new ApiError({ code: timedOut ? 'timeout' : 'network' });
  }
  return new ApiError({
    code: typeof response.data?.code === 'string' ? response.data.code : 'server',
    status: response.status,
    retryAfterSec: Number(response.headers['retry-after']) || null,
  });
}

/** An axios instance whose calls give the answer's body or throw an ApiError. */
export function createHttpClient(baseUrl, onServerTime) {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(
    ({ data, headers }) => {
      if (headers.date) onServerTime?.(Date.parse(headers.date));
      return data;
    },
    (error) => Promise.reject(toApiError(error)),
  );
  return client;
}
