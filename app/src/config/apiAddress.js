import { ownServerAddress } from './ownServer';

const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/;

function urlOf(address) {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}

/** Where the API is. Gives `{ value }`, or `{ error }` when this build has no safe address. */
export function apiAddress() {
  const url = urlOf(process.env.EXPO_PUBLIC_API_URL?.trim() || ownServerAddress());
  if (!['http:', 'https:'].includes(url?.protocol)) return { error: 'api_address_invalid' };
  if (!__DEV__ && url.protocol === 'http:' && !LOOPBACK.test(url.hostname)) {
    return { error: 'api_address_not_https' };
  }
  return { value: `${url.origin}${url.pathname}`.replace(/\/+$/, '') };
}
