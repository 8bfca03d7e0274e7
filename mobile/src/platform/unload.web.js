/** Makes the browser ask before the page is closed or reloaded. Returns a function that ends this. */
export function askBeforeUnload() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
