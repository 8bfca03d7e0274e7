import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SCRIPTS = '/_expo/static/js/web/';
// What a visit can begin with. Shared modules are grouped by which of these need them.
const STARTS = [/^AuthStack-/, /^AccountLinkScreen-/, /^TimelineScreen-/, /^(News|Tasks|Chat|More)Screen-/];
// How Metro ends a module: its id, then its dependencies as a list or, beside the paths of lazy ones, a map.
const ID_AND_DEPENDENCIES = /\},(\d+),(\[[\d,nul]*\]|\{"0":[\d",:nul]+"paths":\{[^{}]*\}\})\);$/;

function modulesOf(script) {
  const definitions = script.replace(/^(\/\/#|__r\().*$/gm, '').split(/^(?=__d\()/m);
  return definitions
    .filter((code) => code.startsWith('__d('))
    .map((code) => {
      const [, id, map] = ID_AND_DEPENDENCIES.exec(code.trimEnd());
      const { paths = {}, ...ids } = JSON.parse(map);
      return { id: Number(id), code, needs: Object.values(ids).filter((each) => !(each in paths)) };
    });
}

/** The shared modules that a script's own modules need, directly or not. */
function neededBy(modules, shared) {
  const needed = new Set(modules.flatMap(({ needs }) => needs));
  for (const id of needed) shared.get(id)?.needs.forEach((next) => needed.add(next));
  return new Set([...needed].filter((id) => shared.has(id)));
}

/**
 * Expo puts all code that two lazy chunks share into one script, which the page loads at once. This cuts it into a few
 * parts, and leaves in its place a list of the parts that each chunk needs, for `platform/sharedChunks.web.js`.
 */
export function splitSharedChunk(folder) {
  const read = (name) => readFileSync(join(folder, SCRIPTS, name), 'utf8');
  const write = (prefix, code) => {
    const name = `${prefix}-${createHash('md5').update(code).digest('hex')}.js`;
    writeFileSync(join(folder, SCRIPTS, name), code);
    return name;
  };
  const page = readFileSync(join(folder, 'index.html'), 'utf8');
  const names = readdirSync(join(folder, SCRIPTS)).filter((name) => name.endsWith('.js'));
  const common = names.find((name) => name.startsWith('__common-'));
  const shared = new Map(modulesOf(read(common)).map((module) => [module.id, module]));
  const chunks = names
    .filter((name) => name !== common)
    .map((name) => ({ name, needs: neededBy(modulesOf(read(name)), shared) }));

  const parts = new Map();
  let neededAtOnce = '';
  for (const module of shared.values()) {
    const users = chunks.filter(({ needs }) => needs.has(module.id)).map(({ name }) => name);
    const key = STARTS.map((start) => users.some((name) => start.test(name))).join();
    if (users.some((name) => page.includes(name))) neededAtOnce += module.code;
    else parts.set(key, [...(parts.get(key) ?? []), module]);
  }

  const partsOfChunk = {};
  for (const modules of parts.values()) {
    const part = write('shared', modules.map(({ code }) => code).join(''));
    for (const { name, needs } of chunks) {
      if (modules.some(({ id }) => needs.has(id))) (partsOfChunk[SCRIPTS + name] ??= []).push(SCRIPTS + part);
    }
  }
  const list = write(
    '__common',
    `${neededAtOnce}\nglobalThis.SHARED_CHUNKS=${JSON.stringify(partsOfChunk)};`,
  );
  rmSync(join(folder, SCRIPTS, common));
  writeFileSync(join(folder, 'index.html'), page.replaceAll(common, list));
}
