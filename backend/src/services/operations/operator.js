import { isDataDirInUse, lockDataDir } from '#core/dataDir.js';
import { OperatorError } from '#core/operatorError.js';
import { findUserByEmail, setOperator } from '#repositories/accounts/users.js';
import { appliedMigrations } from '#repositories/operations/tables.js';
import { existingDirectory, nothingAt, withEngine } from './engine.js';

async function claimEmbedded(dataDir) {
  const directory = existingDirectory(dataDir);
  if (await isDataDirInUse(dataDir))
    throw new OperatorError('DATA_DIR_IN_USE', `Stop the server that uses ${dataDir}, then run this again.`);
  return { directory, release: await lockDataDir(dataDir) };
}

/** Makes an existing account the operator, in place of any other. */
export async function nameOperator(config, email) {
  const embedded = config.databaseUrl ? null : await claimEmbedded(config.dataDir);
  async function handOver({ db, connection }) {
    if (!(await appliedMigrations(connection)).length) throw nothingAt('DATABASE_URL');
    const user = await findUserByEmail(db, email);
    if (!user || user.deletionRequestedAt)
      throw new OperatorError(
        'NO_ACCOUNT',
        `No account has the address ${email}. Have an admin invite it first.`,
      );
    await setOperator(db, user.id);
  }
  await withEngine(config, embedded?.directory, ({ transact }) => transact(handOver)).finally(
    embedded?.release,
  );
}
