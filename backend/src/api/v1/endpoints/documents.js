import { pageQuery } from '#domain/schemas/common.js';
import { documentChangesSchema, newDocumentSchema } from '#domain/schemas/documents.js';
import { document, documentsQuery, folder } from '#schemas/documents.js';
import { page } from '#schemas/shapes.js';
import * as library from '#services/documents/documents.js';

export default [
  {
    route: 'GET /documents',
    summary: 'Documents by title. `q` searches titles and folders; an empty `folder` means those in none',
    access: 'member',
    query: documentsQuery,
    returns: page(document),
    run: (ctx, { query }) => library.listDocuments(ctx, query),
  },
  {
    route: 'GET /documents/folders',
    summary: 'The folders that hold documents which the caller can read',
    access: 'member',
    query: pageQuery(),
    returns: page(folder),
    run: (ctx, { query }) => library.listFolders(ctx, query),
  },
  {
    route: 'GET /documents/:id',
    summary: 'One document',
    access: 'member',
    returns: document,
    run: (ctx, { params }) => library.getDocument(ctx, params.id),
  },
  {
    route: 'POST /documents',
    summary: 'Add an uploaded file to the library',
    access: 'admin',
    body: newDocumentSchema,
    returns: document,
    run: (ctx, { body }) => library.addDocument(ctx, body),
  },
  {
    route: 'PATCH /documents/:id',
    summary: 'Rename, move or readdress a document, or replace its file',
    access: 'admin',
    body: documentChangesSchema,
    returns: document,
    run: (ctx, { params, body }) => library.changeDocument(ctx, params.id, body),
  },
  {
    route: 'DELETE /documents/:id',
    summary: 'Delete a document',
    access: 'admin',
    run: (ctx, { params }) => library.deleteDocument(ctx, params.id),
  },
];
