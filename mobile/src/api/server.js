import { currentSession } from '@/redux/store';

export const API_ROOT = '/api/v1';

export const serverUrl = () => currentSession().serverUrl;

/** The full address of a file whose `url` the server gave as a path. */
export const absoluteUrl = (url) => (url.startsWith('/') ? serverUrl() + url : url);

export const isOnServer = (url) => absoluteUrl(url).startsWith(`${serverUrl()}/`);

/** A route below the API's root, from either such a route or a file's `url`. */
export const routeOf = (path) => path.replace(new RegExp(`^(https?://[^/]+)?${API_ROOT}(?=/)`), '');
