import { loadConfig } from '#core/config.js';
import { backUp } from '#services/operations/backup.js';

export default async function backup(env, path) {
  const { rows, files, missing } = await backUp(loadConfig(env), path);
  for (const key of missing) console.warn(`Left out ${key}: it was deleted during the backup, or is lost.`);
  console.log(
    `Backed up ${rows} rows and ${files} files to ${path}. It holds secrets and personal data: keep it safe.`,
  );
}
