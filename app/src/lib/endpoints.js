import { ApiError, createHttpClient } from './httpClient.js';

export { ApiError };

// A full page of bills is megabytes. Nobody waits on it, and a weak signal must get it through.
const SYNC_TIMEOUT_MS = 120_000;

export function createSignInApi({ baseUrl }) {
  const client = createHttpClient(baseUrl);
  return {
    requestCode: (phone) => client.post('/auth/otp/request', { phone }),
    verifyCode: (phone, code) => client.post('/auth/otp/verify', { phone, code }),
  };
}

/** The calls of one account. Its tokens stay inside, so no call goes out as someone else. */
export function createAccountApi({ baseUrl, tokens, onToken, onServerTime }) {
  const client = createHttpClient(baseUrl, onServerTime);
  const { refreshToken } = tokens;
  let { token } = tokens;
  let refreshing = null;

  async function refresh() {
    try {
      ({ token } = await client.post('/auth/refresh', { refreshToken }));
    } catch (error) {
      throw error.status === 401 ? new ApiError({ code: 'signed_out', status: 401 }) : error;
    } finally {
      refreshing = null;
    }
    // A token that could not be stored is only refreshed again at the next start.
    await Promise.allSettled([onToken?.(token)]);
  }

  async function call(request) {
    const send = () => client({ ...request, headers: { Authorization: `Bearer ${token}` } });
    const sentToken = token;
    try {
      return await send();
    } catch (error) {
      if (error.status !== 401) throw error;
      if (token === sentToken) await (refreshing ??= refresh());
      return send();
    }
  }

  return {
    createShop: (profile) => call({ method: 'post', url: '/shop', data: profile }),
    updateShop: (profile) => call({ method: 'put', url: '/shop', data: profile }),
    push: (changes) =>
      call({ method: 'post', url: '/sync/push', data: changes, timeout: SYNC_TIMEOUT_MS }),
    pull: (since) => call({ url: '/sync/pull', params: { since }, timeout: SYNC_TIMEOUT_MS }),
    signOut: ({ others = false } = {}) =>
      call({ method: 'post', url: '/auth/signout', data: { refreshToken, others } }),
    deleteAccount: () => call({ method: 'delete', url: '/account' }),
  };
}
