import http from 'node:http';
import https from 'node:https';

const asSent = (body) =>
  typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body);

function answerOf(response, bytes) {
  const { statusCode: status, headers } = response;
  const isJson = headers['content-type']?.includes('json') && !headers['content-encoding'];
  return { status, headers, bytes, body: isJson ? JSON.parse(bytes) : bytes.toString() };
}

/** One call, such as `call(url, 'POST /shop', { token, body })`. Not fetch, which jest-expo replaces. */
export function call(url, route, { token, body, headers, ...options } = {}) {
  const [method, path] = route.split(' ');
  const allHeaders = {
    ...(body !== undefined && { 'content-type': 'application/json' }),
    ...(token && { authorization: `Bearer ${token}` }),
    ...headers,
  };
  return new Promise((resolve, reject) => {
    (url.startsWith('https') ? https : http)
      .request(url, { method, path, headers: allHeaders, ...options }, (response) => {
        const chunks = [];
        response.on('data', (chunk) => chunks.push(chunk));
        response.on('end', () => resolve(answerOf(response, Buffer.concat(chunks))));
        response.on('error', reject);
      })
      .on('error', reject)
      .end(asSent(body));
  });
}

/** The body of a call that must succeed. */
export async function callOk(url, route, options) {
  const { status, body } = await call(url, route, options);
  if (status >= 300) throw new Error(`${route} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Signs in as a phone does. `server` is `{ url, codeFor }`. */
export async function signInTo({ url, codeFor }, phone) {
  await callOk(url, 'POST /auth/otp/request', { body: { phone } });
  return callOk(url, 'POST /auth/otp/verify', { body: { phone, code: await codeFor(phone) } });
}
