import { csvDownload } from '#core/csv.js';
import { allItems, readCursor, toPage } from '#core/paging.js';
import { wordingForActor } from '#core/wording.js';
import { listAuditEntries } from '#repositories/shared/audit.js';
import { audit } from '../shared/audit.js';

const EXPORT_PAGE = 1000;
const COLUMNS = ['time', 'actor', 'actorId', 'action', 'target', 'targetId', 'details'];

export async function listAuditLog(ctx, { area, cursor, limit }) {
  const rows = await listAuditEntries(ctx, { area, before: readCursor(cursor, 'id'), limit: limit + 1 });
  return toPage(rows, limit, (row) => [row.id]);
}

export async function exportAuditLog({ actor, transact }) {
  await transact((ctx) => audit(ctx, 'audit.exported', ctx.orgId));
  const t = wordingForActor(actor);
  const page = (cursor) =>
    transact((ctx) => listAuditLog(ctx, { cursor, limit: EXPORT_PAGE }), { readOnly: true });

  async function* rows() {
    for await (const { createdAt, actor: by, action, targetName, targetId, details } of allItems(page)) {
      yield [createdAt, by?.displayName, by?.userId, action, targetName, targetId, JSON.stringify(details)];
    }
  }
  const header = COLUMNS.map((column) => t(`privacy:audit.${column}`));
  return csvDownload({ name: t('privacy:audit.file'), language: actor.language, header, rows: rows() });
}
