import { fileURLToPath } from 'node:url';
import { readArchive } from '#adapters/backupArchive.js';

/** A backup of the demo at migration 090, less its keys and sign-ins. Every later version must restore it. */
export const OLD_ARCHIVE = fileURLToPath(new URL('fixtures/demo-schema-090.jsonl.gz', import.meta.url));

/** What a person gets from each GET route that needs no id, and from those of each list's first record. */
export async function answersTo(person) {
  const { paths } = (await person.raw('GET', '/openapi.json')).json;
  const routes = Object.keys(paths).filter((path) => paths[path].get);
  const answers = {};
  async function ask(path) {
    const { status, json, bytes } = await person.raw('GET', path);
    // Exports link to their server, and each server of this test has a port of its own.
    answers[path] = {
      status,
      body: json ?? bytes.toString('latin1').replaceAll(/127\.0\.0\.1:\d+/g, 'server'),
    };
    return json?.data?.items?.[0]?.id;
  }
  for (const list of routes.filter((path) => !path.includes('{'))) {
    const id = await ask(list);
    const below = routes.filter((path) => id && path.startsWith(`${list}/{id}`));
    for (const path of below) await ask(path.replace('{id}', id));
  }
  return answers;
}

export async function rowsIn(archive) {
  const rows = [];
  for await (const { table, file, ...record } of readArchive(archive)) {
    if (file) rows.push(`${file} ${record.base64}`);
    if (table && table !== 'pgboss.job')
      rows.push(...record.rows.map((row) => `${table} ${JSON.stringify(row)}`));
  }
  return rows.sort();
}
