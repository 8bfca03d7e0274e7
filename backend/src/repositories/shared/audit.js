import { json } from './sql.js';

export const insertAuditEntry = (db, entry) =>
  db
    .insertInto('auditEntries')
    .values({ ...entry, details: json(entry.details) })
    .execute();
