import { loadConfig } from '#core/config.js';
import { restore as restoreArchive } from '#services/operations/restore.js';
import { loadJobs } from '../../workers/index.js';

export default async function restore(env, path) {
  const { rows, files } = await restoreArchive(loadConfig(env), path, { jobs: await loadJobs() });
  console.log(`Restored ${rows} rows and ${files} files. Start the server with the same settings.`);
}
