import { sql } from 'kysely';

/** Waits until no other transaction holds the named lock, and keeps it until this one ends. */
export const lockExclusively = (db, name) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(db);

export const lockShared = (db, name) =>
  sql`select pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`.execute(db);
