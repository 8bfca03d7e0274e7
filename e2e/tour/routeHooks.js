// Lets Node read the app's route files, which are written for Metro and import icons that need React Native.

let folder;

export const initialize = (href) => void (folder = href);

export function resolve(specifier, context, next) {
  if (!context.parentURL?.startsWith(folder)) return next(specifier, context);
  if (specifier.startsWith('#')) return next(specifier, { ...context, parentURL: import.meta.url });
  return { url: 'data:text/javascript,export default null', shortCircuit: true };
}

export const load = (url, context, next) =>
  next(url, url.startsWith(folder) ? { ...context, format: 'module' } : context);
