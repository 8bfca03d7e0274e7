import { buffer } from 'node:stream/consumers';
import { NEWS_LIMITS, translationSchema } from '#domain/schemas/news.js';
import { readUpload } from '#core/upload.js';
import { validate } from '#core/validate.js';
import {
  article,
  coverage,
  importedTranslation,
  machineDraftRequest,
  machineDrafts,
  oneLanguage,
} from '#schemas/news.js';
import {
  deleteTranslation,
  draftByMachine,
  getCoverage,
  saveTranslation,
} from '#services/news/translations.js';
import { exportXliff, importXliff } from '#services/news/xliff.js';

const languageIn = ({ language }) => validate(oneLanguage, { language }).language;

export default [
  {
    route: 'GET /news/:id/coverage',
    summary: "The languages of an article and of its readers, with each one's state and number of readers",
    access: 'manager',
    returns: coverage,
    run: (ctx, { params }) => getCoverage(ctx, params.id),
  },
  {
    route: 'PUT /news/:id/translations/:language',
    summary: 'Write or confirm a translation',
    access: 'manager',
    body: translationSchema,
    returns: article,
    run: (ctx, { params, body }) => saveTranslation(ctx, params.id, languageIn(params), body),
  },
  {
    route: 'DELETE /news/:id/translations/:language',
    summary: 'Remove a translation',
    access: 'manager',
    run: (ctx, { params }) => deleteTranslation(ctx, params.id, languageIn(params)),
  },
  {
    route: 'POST /news/:id/machine-drafts',
    summary: 'Have the translation engine draft these languages, or all that readers miss',
    access: 'manager',
    transaction: false,
    body: machineDraftRequest,
    returns: machineDrafts,
    run: (caller, { params, body }) => draftByMachine(caller, params.id, body),
  },
  {
    route: 'GET /news/:id/xliff',
    summary: 'The original as an XLIFF 1.2 file, to be translated into a language',
    access: 'manager',
    query: oneLanguage,
    produces: 'application/xliff+xml',
    run: (ctx, { params, query }) => exportXliff(ctx, params.id, query),
  },
  {
    route: 'POST /news/:id/xliff',
    summary: 'Take a translated XLIFF 1.2 file from the multipart field "file", of at most 1 MB',
    access: 'manager',
    transaction: false,
    accepts: 'multipart/form-data',
    returns: importedTranslation,
    run: (caller, { params, request }) =>
      importXliff(caller, params.id, async () =>
        buffer((await readUpload(request, NEWS_LIMITS.xliffBytes)).content),
      ),
  },
];
