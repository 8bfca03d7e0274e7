import { readdir } from 'node:fs/promises';
import { register } from 'node:module';

const FOLDER = new URL('../../mobile/src/stack/routes/', import.meta.url);

register('./routeHooks.js', import.meta.url, { data: FOLDER.href });

const files = await Promise.all((await readdir(FOLDER)).map((name) => import(new URL(name, FOLDER))));

/** The app's own list of the screens behind its sign-in. */
export const ROUTES = files.flatMap((file) => file.default);

/** A route's address. Params that its path does not name go into the query. */
export function addressOf({ name, tab, path = name.toLowerCase() }, params = {}) {
  const query = new URLSearchParams(params);
  const filled = path.replace(/\/:(\w+)\??/g, (_part, key) => {
    query.delete(key);
    return params[key] ? `/${params[key]}` : '';
  });
  return `${tab ? '' : '/timeline'}/${filled}${query.size ? `?${query}` : ''}`;
}
