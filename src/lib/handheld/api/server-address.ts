import { ApiError } from './api-error';

const PRIVATE_IPV4 = /^((10|127)\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(::1\]|f[cd][\da-f]{2}:|fe80:)/;
const LOCAL_NAME = /^[\w-]+$|\.(local|localhost|internal|home\.arpa)$/;

const isLocalHost = (hostname: string) =>
  [PRIVATE_IPV4, PRIVATE_IPV6, LOCAL_NAME].some((pattern) => pattern.test(hostname));

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Normalises a typed address. Without a scheme it is https. */
export function parseServerAddress(address: string): { url: string; host: string } {
  const text = address.trim();
  // Not every URL implementation refuses whitespace in a host.
  const url = /\s/.test(text) ? null : parseUrl(text.includes('://') ? text : `https://${text}`);
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username || url.password) {
    throw ApiError.refused('invalidAddress', 'The address is not an http(s) URL without credentials.');
  }
  if (url.protocol === 'http:' && !isLocalHost(url.hostname.toLowerCase())) {
    throw ApiError.refused('insecureAddress', `Host ${url.hostname} is not on a private network and needs https.`);
  }
  // Expo's URL implementation keeps the host's letter case.
  const host = url.host.toLowerCase();
  return { url: `${url.protocol}//${host}${url.pathname.replace(/\/+$/, '')}`, host };
}
