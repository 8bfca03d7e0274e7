import { audienceOf } from '#domain/audiences.js';
import { problem } from '#domain/validation.js';
import { found, invalid, Refusal } from '#core/errors.js';
import { newId } from '#core/ids.js';
import { readCursor, toPage } from '#core/paging.js';
import { loadOwnMessage, loadParticipantIds } from '#policies/chat.js';
import { appendMessage, listMessages, replaceMessage } from '#repositories/chat/messages.js';
import { holdFiles, releaseFiles } from '../files/holding.js';
import { callHooks } from '../shared/hooks.js';
import { emitInside, emitOutside, othersThanActor } from './events.js';

export const FILE_HOLDER = 'message';

function requireContent({ text, attachments }) {
  if (!text && !attachments.length) throw invalid({ text: problem('chat:emptyMessage') });
}

export async function getMessages(ctx, conversationId, { cursor, limit }) {
  const before = readCursor(cursor, 'number');
  await loadParticipantIds(ctx, conversationId);
  const rows = await listMessages(ctx, conversationId, { before, limit: limit + 1 });
  return toPage(rows, limit, (row) => [row.seq]);
}

/** A repeat of a `clientId` stores nothing, tells nobody, and gives the same message. */
export async function sendMessage(ctx, { conversationId, clientId, ...sent }) {
  const id = newId();
  const hasFiles = sent.attachments?.length > 0;
  const attachments = hasFiles ? await holdFiles(ctx, { kind: FILE_HOLDER, id }, sent.attachments) : [];
  const content = { text: sent.text ?? '', attachments };
  requireContent(content);
  const { memberIds, ...message } = found(
    await appendMessage(ctx, { id, conversationId, clientId: clientId ?? id, ...content }),
  );
  if (message.id !== id) {
    if (hasFiles) await releaseFiles(ctx, FILE_HOLDER, [id]);
    return message;
  }

  const userIds = othersThanActor(ctx, memberIds);
  // The sender last, as the one who is not waiting for it.
  emitInside(ctx, [...userIds, ctx.actor.userId], 'message:new', message);
  emitOutside(ctx, userIds, 'inbox:new', conversationId);
  const audience = audienceOf(userIds);
  await callHooks(ctx, 'notified', { kind: 'conversation', id: conversationId, audience });
  return message;
}

async function saveChange(ctx, message, memberIds) {
  await replaceMessage(ctx.db, message);
  emitInside(ctx, memberIds, 'message:changed', message);
  emitOutside(ctx, memberIds, 'changed', message.conversationId);
  return message;
}

export async function editMessage(ctx, place, { text }) {
  const { message, memberIds } = await loadOwnMessage(ctx, place);
  if (message.deletedAt) throw new Refusal('MESSAGE_DELETED');
  requireContent({ ...message, text });
  return text === message.text
    ? message
    : saveChange(ctx, { ...message, text, editedAt: ctx.now }, memberIds);
}

/** The message keeps its place in the order, without its content. */
export async function deleteMessage(ctx, place) {
  const { message, memberIds } = await loadOwnMessage(ctx, place);
  if (message.deletedAt) return message;
  await releaseFiles(ctx, FILE_HOLDER, [message.id]);
  return saveChange(ctx, { ...message, text: '', attachments: [], deletedAt: ctx.now }, memberIds);
}
