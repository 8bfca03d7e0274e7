import { hashKey } from '@tanstack/react-query';
import { EMPTY_AUDIENCE } from '#domain/audiences.js';

// An article as the composer's form holds it. The cover is a list there, as its field takes attachments.

export const blankValues = (language) => ({
  title: '',
  body: '',
  language,
  cover: [],
  attachments: [],
  audience: EMPTY_AUDIENCE,
  coOwnerIds: [],
  pinned: false,
  requiresAck: false,
  publishAt: null,
});

export const valuesOf = (article) => ({
  ...Object.fromEntries(Object.keys(blankValues()).map((key) => [key, article[key]])),
  ...article.original,
  cover: article.cover ? [article.cover] : [],
});

/** All or some of the values, as the API takes them. */
export const toInput = ({ cover, ...values }) => ({ ...values, ...(cover && { cover: cover[0] ?? null }) });

export const changesBetween = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([key, value]) => hashKey([value]) !== hashKey([before[key]])),
  );
