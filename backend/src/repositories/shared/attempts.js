import { sql } from 'kysely';
import { rowsOf } from './sql.js';

export const countAttempts = (db, keyHashes, { now, resetsAt }) =>
  rowsOf(
    db,
    sql`insert into attempt_counts as a (key_hash, count, resets_at)
        select key_hash, 1, ${resetsAt} from unnest(${keyHashes}::text[]) key_hash order by key_hash
        on conflict (key_hash) do update set
          count = case when a.resets_at > ${now} then a.count + 1 else 1 end,
          resets_at = case when a.resets_at > ${now} then a.resets_at else excluded.resets_at end
        returning *`,
  );

export const uncountAttempts = (db, keyHashes) =>
  sql`update attempt_counts set count = greatest(count - 1, 0) where key_hash in (
        select key_hash from attempt_counts where key_hash = any(${keyHashes}::text[])
        order by key_hash for update)`.execute(db);

export const deleteLapsedAttempts = (db, now) =>
  db.deleteFrom('attemptCounts').where('resetsAt', '<', now).execute();
