import { found } from '#core/errors.js';
import { readCursor, toPage } from '#core/paging.js';
import { loadManagedItem } from '#policies/items.js';
import { managesDocuments } from '#policies/documents.js';
import * as documents from '#repositories/documents/documents.js';
import { holdFiles } from '../files/holding.js';
import { createItem, presentItem, removeItem, updateItem } from '../items/items.js';
import { createOnce } from '../shared/createOnce.js';
import { announceItemChange } from '../shared/notify.js';

const present = (actor, row) => ({
  ...presentItem(actor, row),
  canManage: managesDocuments(actor),
  folder: row.folder,
  title: row.title,
  fileUrl: row.file.url,
  file: row.file,
  updatedAt: row.updatedAt,
});

const holdFile = async (ctx, id, url) =>
  (await holdFiles(ctx, { kind: 'item', id }, [{ url }], { field: 'fileUrl' }))[0];

export const getDocument = async (ctx, id) =>
  present(ctx.actor, found(await documents.findReadableDocument(ctx, id)));

export async function listDocuments(ctx, { q, folder, cursor, limit }) {
  const after = readCursor(cursor, 'text', 'id');
  return toPage(
    await documents.listDocuments(ctx, { q, folder, after, limit: limit + 1 }),
    limit,
    (row) => [row.sortTitle, row.id],
    (row) => present(ctx.actor, row),
  );
}

export async function listFolders(ctx, { cursor, limit }) {
  const after = readCursor(cursor, 'text', 'text');
  return toPage(
    await documents.listFolders(ctx, { after, limit: limit + 1 }),
    limit,
    (row) => [row.sortFolder, row.name],
    ({ name, count }) => ({ name, count }),
  );
}

export async function addDocument(ctx, { folder, title, fileUrl, audience, clientId }) {
  const documentId = await createOnce(ctx, 'document', clientId, async (id) => {
    const item = await createItem(ctx, { id, kind: 'document', audience, live: true });
    await documents.insertDocument(ctx, id, { folder, title, file: await holdFile(ctx, id, fileUrl) });
    announceItemChange(ctx, item);
  });
  return getDocument(ctx, documentId);
}

export async function changeDocument(ctx, id, { folder, title, fileUrl, audience }) {
  const item = await loadManagedItem(ctx, 'document', id);
  const changed = audience ? await updateItem(ctx, item, { audience }) : item;
  await documents.updateDocument(ctx, id, {
    folder,
    title,
    file: fileUrl && (await holdFile(ctx, id, fileUrl)),
  });
  announceItemChange(ctx, changed);
  return getDocument(ctx, id);
}

export const deleteDocument = async (ctx, id) => removeItem(ctx, await loadManagedItem(ctx, 'document', id));
