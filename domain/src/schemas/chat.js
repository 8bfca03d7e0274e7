import { LIMITS } from '../limits.js';
import { yup } from '../validation.js';
import { attachments, clientId, counter, id, ids, text } from './common.js';

export const CHAT_LIMITS = { text: 10_000, others: 250 };

export const newConversationSchema = yup.object({
  memberIds: ids(CHAT_LIMITS.others).min(1).required(),
  title: text(LIMITS.name).nullable(),
  clientId: clientId(),
});

export const newMessageSchema = yup.object({
  text: text(CHAT_LIMITS.text).nullable(),
  attachments: attachments().nullable(),
  clientId: clientId(),
});

export const messageChangesSchema = yup.object({ text: text(CHAT_LIMITS.text).defined() });

/** Without `seq`, everything in the conversation has been read. */
export const readMarkSchema = yup.object({
  seq: counter(),
});

/** A socket event names its conversation in the payload, where a route has it in the path. */
export const inConversation = (schema = yup.object()) => schema.shape({ conversationId: id().required() });
