import { LIMITS } from '#domain/limits.js';
import { languageTag, listOf, verbatim } from '#domain/schemas/common.js';
import { problem, yup } from '#domain/validation.js';
import { arrayOf, boolean, dictionary, record, string } from './shapes.js';

const MAX_TEXTS = 1000;
const MAX_CHARACTERS = 60_000;

export const languageTags = () => listOf(languageTag().required(), LIMITS.translations);

export const draftRequest = yup.object({
  language: languageTag().required(),
  targets: languageTags().min(1).required(),
  texts: listOf(verbatim(MAX_CHARACTERS).defined(), MAX_TEXTS)
    .min(1)
    .required()
    .test(
      'total',
      problem('validation:maxLength', { max: MAX_CHARACTERS }),
      (texts) => !Array.isArray(texts) || texts.join('').length <= MAX_CHARACTERS,
    ),
});

export const translatorState = record({ enabled: boolean });

export const draftedTexts = record({ translations: dictionary, unsupported: arrayOf(string) });
