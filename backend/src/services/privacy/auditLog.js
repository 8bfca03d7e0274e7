import { csvDownload } from '#core/csv.js';
import { allItems, readCursor, toPage } from '#core/paging.js';
import { wordingForActor } from '#core/wording.js';
import { listAuditEntries } from '#repositories/shared/audit.js';
import { findLinks } from '../partners/links.js';
import { audit } from '../shared/audit.js';

const EXPORT_PAGE = 1000;
const COLUMNS = ['time', 'actor', 'actorId', 'action', 'target', 'targetId', 'details', 'related'];

/** A link goes by what its own screen shows: this side's group and, once it was accepted, the other organization. */
async function nameLinks(ctx, entries) {
  const ids = entries.filter(({ action }) => action.startsWith('link.')).map(({ targetId }) => targetId);
  const links = new Map((await findLinks(ctx, ids)).map((link) => [link.id, link]));
  return entries.map((entry) => {
    const link = links.get(entry.targetId);
    return link ? { ...entry, targetName: link.groupName, relatedName: link.otherOrgName } : entry;
  });
}

export async function listAuditLog(ctx, { area, cursor, limit }) {
  const rows = await listAuditEntries(ctx, { area, before: readCursor(cursor, 'id'), limit: limit + 1 });
  return toPage(await nameLinks(ctx, rows), limit, (row) => [row.id]);
}

export async function exportAuditLog({ actor, transact }) {
  await transact((ctx) => audit(ctx, 'audit.exported', ctx.orgId));
  const t = wordingForActor(actor);
  const page = (cursor) =>
    transact((ctx) => listAuditLog(ctx, { cursor, limit: EXPORT_PAGE }), { readOnly: true });

  async function* rows() {
    for await (const entry of allItems(page)) {
      const { createdAt, actor: by, action, targetName, targetId, relatedName } = entry;
      const details = JSON.stringify(entry.details);
      yield [createdAt, by?.displayName, by?.userId, action, targetName, targetId, details, relatedName];
    }
  }
  const header = COLUMNS.map((column) => t(`privacy:audit.${column}`));
  return csvDownload({ name: t('privacy:audit.file'), language: actor.language, header, rows: rows() });
}
