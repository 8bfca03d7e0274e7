import { readArchive } from '#adapters/backupArchive.js';
import { openStorage } from '#adapters/storage.js';
import { lockDataDir } from '#core/dataDir.js';
import { embeddedDirectory } from '#core/database/index.js';
import { knownMigrations, migrate } from '#core/database/migrate.js';
import { openJobs } from '#core/jobs.js';
import { OperatorError } from '#core/operatorError.js';
import { holdsData, loadDatabase } from '#repositories/operations/load.js';
import { appliedMigrations } from '#repositories/operations/tables.js';
import { releaseInterruptedJobs } from '#repositories/operations/upkeep.js';
import { withEngine } from './engine.js';

/** Reads the archive to its end, so that damage shows before the target is touched. */
async function inspect(path) {
  const content = { migrations: [], rows: 0, files: 0 };
  for await (const record of readArchive(path)) {
    content.migrations = record.migrations ?? content.migrations;
    content.rows += record.rows?.length ?? 0;
    content.files += record.file ? 1 : 0;
  }
  const known = await knownMigrations();
  if (content.migrations.some((name, index) => name !== known[index])) {
    throw new OperatorError(
      'ARCHIVE_TOO_NEW',
      `${path} was made by a newer Crewline. Upgrade, then restore it.`,
    );
  }
  return content;
}

async function refuseUsedTarget(connection, { migrations }) {
  if ((await holdsData(connection)) || (await appliedMigrations(connection)).length > migrations.length) {
    throw new OperatorError(
      'TARGET_NOT_EMPTY',
      'The target already holds data, and nothing was changed. Restore into a new DATA_DIR or an empty database.',
    );
  }
}

/** Stores the files as they come by, and passes the other records on. */
async function* storingFiles(storage, records) {
  for await (const record of records) {
    if (record.file) await storage.put(record.file, Buffer.from(record.base64, 'base64'));
    else yield record;
  }
}

/**
 * Loads an archive into the schema that it was made with, in one transaction that ends after the last file. The
 * next start migrates from there. `jobs` are the definitions whose queues the pending jobs go back into.
 */
export async function restore(config, path, { jobs }) {
  const content = await inspect(path);
  const storage = await openStorage(config);
  const release = await lockDataDir(config.dataDir);

  await withEngine(config, embeddedDirectory(config.dataDir), async ({ pool, log, transact }) => {
    await transact(({ connection }) => refuseUsedTarget(connection, content), { readOnly: true });
    await migrate(pool, { upTo: content.migrations.at(-1) });
    await (await openJobs({ pool, definitions: jobs, log })).stop();
    await transact(async ({ connection }) => {
      await loadDatabase(connection, storingFiles(storage, readArchive(path)));
      await releaseInterruptedJobs(connection);
    });
  }).finally(release);
  return content;
}
