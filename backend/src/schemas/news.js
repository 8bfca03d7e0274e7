import { choice, languageTag, pageQuery, searchText } from '#domain/schemas/common.js';
import { ARTICLE_STATUSES } from '#domain/schemas/news.js';
import { yup } from '#domain/validation.js';
import { attachment } from './files.js';
import {
  arrayOf,
  boolean,
  dictionary,
  integer,
  item,
  oneOf,
  person,
  record,
  string,
  time,
  uuid,
} from './shapes.js';
import { languageTags } from './translator.js';

export const articlesQuery = pageQuery({
  status: choice(ARTICLE_STATUSES).default('published'),
  unread: yup.boolean(),
  q: searchText(),
});
export const articleQuery = yup.object({ language: languageTag() });
export const oneLanguage = yup.object({ language: languageTag().required() });
export const peopleQuery = pageQuery({
  state: choice(['read', 'unread', 'acknowledged', 'pending']).required(),
});
export const reminderRequest = yup.object({ state: choice(['unread', 'pending']).default('unread') });
export const machineDraftRequest = yup.object({ languages: languageTags() });

const tracking = oneOf(['aggregate', 'named']);
const counts = { recipients: integer, read: integer };

export const reach = record({ ...counts, acknowledged: integer });

const cardFields = {
  title: string,
  excerpt: string,
  language: string,
  shownLanguage: string,
  machineTranslated: boolean,
  translationOutdated: boolean,
  status: oneOf(ARTICLE_STATUSES),
  pinned: boolean,
  requiresAck: boolean,
  publishedAt: time.nullable(),
  publishAt: time.nullable(),
  updatedAt: time,
  revision: integer,
  cover: attachment.nullable(),
  attachmentCount: integer,
  unread: boolean,
  readAt: time.nullable(),
  awaitsAck: boolean,
  acknowledgedAt: time.nullable(),
  reach: reach.optional(),
};

export const articleCard = item(cardFields);

export const article = item({
  ...cardFields,
  body: string,
  original: record({ title: string, body: string }),
  translations: dictionary,
  attachments: arrayOf(attachment),
  images: arrayOf(attachment),
  readTracking: tracking,
  smallAudience: boolean,
  acknowledgedBefore: boolean,
  version: integer.optional(),
  editor: person.optional(),
});

export const revision = record({
  revision: integer,
  language: string,
  title: string,
  body: string,
  material: boolean,
  editor: person,
  createdAt: time,
});

export const coverage = record({
  languages: arrayOf(
    record({
      language: string,
      readers: integer,
      state: oneOf(['original', 'translated', 'machine', 'outdated', 'missing']),
    }),
  ),
});

export const machineDrafts = record({ drafted: arrayOf(string), unsupported: arrayOf(string) });

export const importedTranslation = record({ language: string, outdated: boolean });

export const breakdown = record({
  tracking,
  curve: arrayOf(record({ at: time, read: integer })),
  locations: arrayOf(
    record({
      groups: arrayOf(record({ id: uuid, name: string })),
      withoutLocation: boolean,
      addedLater: boolean,
      ...counts,
    }),
  ),
  languages: arrayOf(record({ languages: arrayOf(string), addedLater: boolean, ...counts })),
});

export const reader = record({ person, locations: arrayOf(string), at: time.nullable() });

export const acknowledgement = record({
  person,
  locations: arrayOf(string),
  revision: integer,
  language: string,
  sourceRevision: integer,
  machine: boolean,
  acknowledgedAt: time,
  superseded: boolean,
});
