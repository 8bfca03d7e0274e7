import { BlockList, isIP } from 'node:net';
import { networkInterfaces } from 'node:os';
import { address, ConfigError, oneOf, wholeNumber } from './settings.js';

function hostsIn(subnets, names) {
  const list = new BlockList();
  for (const [ip, prefix] of subnets) list.addSubnet(ip, prefix, `ipv${isIP(ip)}`);
  return (host) => {
    const ip = host.replace(/^\[|\]$/g, '');
    return isIP(ip) ? list.check(ip, `ipv${isIP(ip)}`) : names.test(host);
  };
}

const isThisMachine = hostsIn(
  [
    ['127.0.0.0', 8],
    ['::1', 128],
  ],
  /(^|\.)localhost$/,
);
const isPrivate = hostsIn(
  [
    ['10.0.0.0', 8],
    ['172.16.0.0', 12],
    ['192.168.0.0', 16],
    ['fc00::', 7],
  ],
  /\.local$/,
);

function readPublicUrl(env) {
  if (!address(env, 'PUBLIC_URL', ['https', 'http'])) return null;
  const url = new URL(env.PUBLIC_URL);
  if (url.href.replace(/\/+$/, '') === url.origin) return url;
  throw new ConfigError(`PUBLIC_URL must be a host alone, with no path or query, such as ${url.origin}.`);
}

/** Plain HTTP for a trial with a phone, and only under an address that the internet cannot reach. */
function onLocalNetwork(env, port, given) {
  const own = Object.values(networkInterfaces())
    .flat()
    .find(({ family, address: ip }) => family === 'IPv4' && isPrivate(ip));
  const url = given ?? (own && new URL(`http://${own.address}:${port}`));
  if (url && isPrivate(url.hostname)) return { host: env.HOST || '0.0.0.0', port, publicUrl: url.origin };
  throw new ConfigError(
    "A trial on the local network needs a private address. Set PUBLIC_URL to this machine's, such as http://192.168.1.20:8000.",
  );
}

const TRIAL = 'To try a phone on the local network, start with --lan (from a checkout: npm start -- --lan).';

/** Where the server listens, and the address that people use. Refuses what would send passwords in the clear. */
export function readReach(env) {
  const port = wholeNumber(env, 'PORT', 8000, { min: 0, max: 65535 });
  const url = readPublicUrl(env);
  if (oneOf(env, 'LOCAL_NETWORK', ['false', 'true']) === 'true') return onLocalNetwork(env, port, url);

  const host = env.HOST || '127.0.0.1';
  if (!url && !isThisMachine(host)) {
    throw new ConfigError(
      `HOST=${host} lets other machines in, so PUBLIC_URL must name the HTTPS address that they use. ${TRIAL}`,
    );
  }
  if (url && !isThisMachine(url.hostname)) {
    if (url.protocol !== 'https:') {
      throw new ConfigError(
        `PUBLIC_URL must start with https://, or passwords would travel in the clear. ${TRIAL}`,
      );
    }
    if (!env.SMTP_URL)
      throw new ConfigError(
        'A public address needs SMTP_URL, or invites and sign-in links would reach nobody.',
      );
  }
  return { host, port, publicUrl: url?.origin ?? null };
}
