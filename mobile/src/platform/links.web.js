export const launchUrl = async () => window.location.href;

/** In a browser, opening a link starts the app anew. */
export const watchLinks = () => () => {};

export const startingUrl = () => window.location.href;

export const forgetAddress = () => window.history.replaceState(null, '', '/');
