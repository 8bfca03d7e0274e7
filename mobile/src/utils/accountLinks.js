const APP_SCHEME = 'crewline:';
const KINDS = ['setup', 'invite', 'magic-link', 'reset-password'];

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** The origin of a typed or linked server address, by default over HTTPS. Null if it is not one. */
export function parseServerAddress(text) {
  const address = text?.trim() ?? '';
  const url = parseUrl(address.includes('://') ? address : `https://${address}`);
  return url && /^https?:$/.test(url.protocol) && /^[\w.:[\]-]+$/.test(url.host) ? url.origin : null;
}

/** What to show of a server. An unencrypted address keeps its `http://`, so that it stands out. */
export const hostOf = (serverUrl) => serverUrl.replace('https://', '');

/**
 * `{ kind, token, serverUrl }` of a mailed link (`https://host/invite?token=…`) or of its form for the app
 * (`crewline://invite?token=…&server=https://host`). Null for any other address.
 */
export function parseAccountLink(text) {
  const url = parseUrl(text);
  if (!url) return null;
  const isForApp = url.protocol === APP_SCHEME;
  const kind = `${isForApp ? url.host : ''}${url.pathname}`.replace(/^\/|\/$/g, '');
  const serverUrl = parseServerAddress(isForApp ? url.searchParams.get('server') : url.origin);
  const token = url.searchParams.get('token') ?? '';
  return KINDS.includes(kind) && serverUrl ? { kind, token, serverUrl } : null;
}

export const linkForApp = ({ kind, token, serverUrl }) =>
  `${APP_SCHEME}//${kind}?${new URLSearchParams({ token, server: serverUrl })}`;
