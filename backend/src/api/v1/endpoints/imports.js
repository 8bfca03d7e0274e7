import { STAFF_LIST_LIMITS } from '#domain/staffList.js';
import { readUpload } from '#core/upload.js';
import { importQuery, importReport } from '#schemas/imports.js';
import { tooLarge } from '#services/imports/reading.js';
import { importStaff, staffListTemplate } from '#services/imports/staffImport.js';

/** The body's bytes, or those of the multipart field "file", which is how a phone sends one. */
async function readFile(request) {
  const limit = STAFF_LIST_LIMITS.bytes;
  if (request.headers['content-length'] > limit) throw tooLarge();
  const stream = request.isMultipart() ? (await readUpload(request, limit)).content : request.raw;
  const chunks = [];
  let size = 0;
  for await (const chunk of stream) {
    if ((size += chunk.length) > limit) throw tooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export default [
  {
    route: 'POST /members/import',
    summary: 'Invite and update the people in a CSV or xlsx file, or see with dryRun what that would do',
    access: 'admin',
    transaction: false,
    accepts: 'application/octet-stream',
    query: importQuery,
    returns: importReport,
    run: async (caller, { request, query }) => importStaff(caller, await readFile(request), query),
  },
  {
    route: 'GET /members/import/template',
    summary: 'A staff list to fill in',
    access: 'admin',
    produces: 'text/csv',
    run: staffListTemplate,
  },
];
