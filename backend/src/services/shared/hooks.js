import { importFolder } from '#core/modules.js';

/** Each feature's hooks.js exports the functions by which it takes part in shared use cases. */
export const loadHooks = () =>
  importFolder(new URL('../', import.meta.url), /^(?!shared)[^/\\]+[/\\]hooks\.js$/);

/** Calls every feature's hook of this name, one after the other, and returns their results. */
export async function callHooks(ctx, name, ...args) {
  const results = [];
  for (const feature of ctx.runtime.hooks) {
    if (feature[name]) results.push(await feature[name](ctx, ...args));
  }
  return results;
}

/** The same for hooks that only read, and keep to the context's scope: their statements travel together. */
export const askHooks = (ctx, name, ...args) =>
  Promise.all(
    ctx.runtime.hooks.filter((feature) => feature[name]).map((feature) => feature[name](ctx, ...args)),
  );
