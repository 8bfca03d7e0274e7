import { listDocumentsBy } from '#repositories/documents/documents.js';

// There is no erasePerson: a document is the organization's, and names its author only through the membership.
export const exportPerson = async (ctx, userId) => ({ documents: await listDocumentsBy(ctx, userId) });
