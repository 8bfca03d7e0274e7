import { LIMITS } from '../limits.js';
import { yup } from '../validation.js';
import {
  attachment,
  attachments,
  audience,
  choice,
  clientId,
  counter,
  ids,
  instant,
  languageTag,
  text,
  verbatim,
} from './common.js';
import { byLanguage } from './translations.js';

export const ARTICLE_STATUSES = ['draft', 'scheduled', 'published', 'archived'];

export const NEWS_LIMITS = {
  body: 40_000,
  // A translation is often longer than its original.
  translatedBody: 60_000,
  inlineImages: 50,
  xliffBytes: 1024 * 1024,
};

/** `version` is the one that was edited (0 for a new translation), `sourceRevision` the original that was seen. */
export const translationSchema = yup.object({
  title: text(LIMITS.title).required(),
  body: verbatim(NEWS_LIMITS.translatedBody).default(''),
  version: counter(),
  sourceRevision: counter(),
});

const articleFields = {
  body: verbatim(NEWS_LIMITS.body),
  language: languageTag(),
  translations: byLanguage(translationSchema),
  pinned: yup.boolean(),
  requiresAck: yup.boolean(),
  audience: audience(),
  coOwnerIds: ids(LIMITS.coOwners),
  status: choice(ARTICLE_STATUSES),
  publishAt: instant().nullable(),
  cover: attachment().nullable(),
  attachments: attachments(),
};

export const newArticleSchema = yup.object({
  ...articleFields,
  title: text(LIMITS.title).required(),
  // A copy of another article keeps the mark on what a machine translated.
  translations: byLanguage(translationSchema.shape({ machine: yup.boolean() })),
  clientId: clientId(),
});

export const articleChangesSchema = yup.object({
  ...articleFields,
  title: text(LIMITS.title).notBlank(),
  version: counter(),
  material: yup.boolean(),
});

/**
 * What the reader had before them. By default: the current revision, in their language.
 * `machine`, with a translation's `sourceRevision`, insists on that very text.
 */
export const acknowledgementSchema = yup.object({
  revision: counter(),
  language: languageTag(),
  machine: yup.boolean(),
  sourceRevision: counter(),
});
