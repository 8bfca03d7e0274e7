export const launchUrl = async () => window.location.href;

/** In a browser, opening a link starts the app anew. */
export const watchLinks = () => () => {};

export const startingUrl = () => window.location.href;

export const forgetAddress = () => window.history.replaceState(null, '', '/');

/** A mailed link opens in the browser, because the app cannot claim every organization's host. Null at a desk. */
export const handOverToApp = /Android|iPhone|iPad/.test(navigator.userAgent)
  ? (appLink) => window.location.assign(appLink)
  : null;
