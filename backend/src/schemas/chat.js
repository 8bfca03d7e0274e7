import { attachment } from './files.js';
import { arrayOf, boolean, integer, person, record, string, time, uuid } from './shapes.js';

export const message = record({
  id: uuid,
  orgId: uuid,
  conversationId: uuid,
  seq: integer,
  senderId: uuid,
  sender: person,
  clientId: string,
  text: string,
  attachments: arrayOf(attachment),
  sentAt: time,
  editedAt: time.nullable(),
  deletedAt: time.nullable(),
});

export const conversation = record({
  id: uuid,
  orgId: uuid,
  title: string.nullable(),
  direct: boolean,
  memberIds: arrayOf(uuid),
  /** In a list, only the first few. Someone is not `present` who has left it or the organization. */
  others: arrayOf(record({ person, readSeq: integer, present: boolean })),
  hasPartners: boolean,
  lastSeq: integer,
  readSeq: integer,
  unreadCount: integer,
  lastMessageAt: time,
  lastMessage: record({
    sender: person,
    text: string,
    attachmentCount: integer,
    deleted: boolean,
  }).nullable(),
});
