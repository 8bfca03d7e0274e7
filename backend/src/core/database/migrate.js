import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';

const FOLDER = new URL('../../../migrations/', import.meta.url);

const sqlMigration = (file) => ({
  async up(db) {
    const statements = await readFile(new URL(file, FOLDER), 'utf8');
    await sql.raw(`SET LOCAL crewline.all_orgs = 'on';\n${statements}`).execute(db);
  },
});

async function getMigrations() {
  const files = await readdir(FOLDER);
  return Object.fromEntries(files.map((file) => [basename(file, '.sql'), sqlMigration(file)]));
}

export const knownMigrations = async () => Object.keys(await getMigrations()).sort();

/** Applies what is missing in one transaction, under a lock that other starting servers wait for. */
export async function migrate(pool, { upTo } = {}) {
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error;
}
