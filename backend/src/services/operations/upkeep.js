import {
  checkpoint,
  releaseInterruptedJobs,
  releaseSilentJobs,
  tablesToVacuum,
  vacuum,
} from '#repositories/operations/upkeep.js';

/** At start. The embedded database has one server, so a job that shows as running was cut off. */
export async function resumeJobs({ database }) {
  if (database.embedded) await releaseInterruptedJobs(database.pool);
}

/** For the jobs of a server that was killed, or that lost the database while it ran them. */
export const recoverJobs = ({ database }) => releaseSilentJobs(database.pool);

/** The embedded database has no autovacuum or checkpointer. Table by table, requests get their turn in between. */
export async function maintainDatabase({ database }, { all }) {
  if (!database.embedded) return;
  for (const table of await tablesToVacuum(database.pool, { all })) await vacuum(database.pool, table);
  await checkpoint(database.pool);
}
