// Sets up the loader of lazy chunks, which is wrapped below.
import 'expo';

const loadChunk = globalThis.__loadBundleAsync;

function preload(href) {
  document.head.append(Object.assign(document.createElement('link'), { rel: 'preload', as: 'script', href }));
}

// The build lists the shared code that each chunk needs. The chunk downloads meanwhile, but runs last: Metro gives up
// for good on a module that it once found incomplete.
globalThis.__loadBundleAsync = async (path) => {
  const parts = globalThis.SHARED_CHUNKS?.[path];
  if (parts) {
    preload(path);
    await Promise.all(parts.map(loadChunk));
  }
  return loadChunk(path);
};
