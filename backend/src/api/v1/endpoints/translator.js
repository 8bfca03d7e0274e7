import { draftedTexts, draftRequest, translatorState } from '#schemas/translator.js';
import { describeTranslator, draftTexts } from '#services/translator/drafts.js';

export default [
  {
    route: 'GET /translator',
    summary: 'Whether the operator has set up machine translation',
    access: 'manager',
    returns: translatorState,
    run: ({ runtime }) => describeTranslator(runtime),
  },
  {
    route: 'POST /translator/drafts',
    summary: 'Machine translations of plain texts, by language and in the same order. Nothing is stored',
    access: 'manager',
    transaction: false,
    body: draftRequest,
    returns: draftedTexts,
    run: ({ runtime }, { body }) => draftTexts(runtime, body),
  },
];
