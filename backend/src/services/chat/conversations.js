import { problem } from '#domain/validation.js';
import { invalid } from '#core/errors.js';
import { newId } from '#core/ids.js';
import { readCursor, toPage } from '#core/paging.js';
import { loadConversation, loadParticipantIds, requireMayMeet } from '#policies/chat.js';
import { insertConversation, listOwnConversations } from '#repositories/chat/conversations.js';
import { advanceReadMark, seatParticipants, unseatKeptApart } from '#repositories/chat/participants.js';
import { holdRoster } from '../members/roster.js';
import { createOnce } from '../shared/createOnce.js';
import { announceChange } from '../shared/notify.js';
import { emitInside, emitOutside, othersThanActor } from './events.js';

// Enough to name a conversation that has no title.
const OTHERS_IN_LIST = 4;

export const getConversation = loadConversation;

export async function listConversations(ctx, { cursor, limit }) {
  const before = readCursor(cursor, 'time', 'id');
  const rows = await listOwnConversations(ctx, { before, limit: limit + 1, othersLimit: OTHERS_IN_LIST });
  return toPage(rows, limit, (row) => [row.lastMessageAt, row.id]);
}

/** One other person and no title make the pair's direct conversation, which may exist already. */
export async function startConversation(ctx, { memberIds, title, clientId }) {
  const everyone = [ctx.actor.userId, ...othersThanActor(ctx, memberIds)].sort();
  if (everyone.length < 2) throw invalid({ memberIds: problem('chat:nobodyElse') });
  await holdRoster(ctx);

  async function create(proposedId, pair = null) {
    await requireMayMeet(ctx, everyone);
    const id = await insertConversation(ctx, { id: proposedId, title: title || null, pair });
    await seatParticipants(ctx, id, everyone);
    announceChange(ctx, { kind: 'conversation', id }, everyone);
    return id;
  }

  const isDirect = everyone.length === 2 && !title;
  const id = await (isDirect ? create(newId(), everyone) : createOnce(ctx, 'conversation', clientId, create));
  return loadConversation(ctx, id);
}

export async function markRead(ctx, { conversationId, seq }) {
  const { userId } = ctx.actor;
  const memberIds = await loadParticipantIds(ctx, conversationId);
  const mark = await advanceReadMark(ctx, conversationId, seq);
  if (!mark) return;
  emitInside(ctx, memberIds, 'read', { orgId: ctx.orgId, conversationId, userId, seq: mark.seq });
  emitOutside(ctx, [userId], 'changed', conversationId);
}

export async function signalTyping(ctx, { conversationId }) {
  const others = othersThanActor(ctx, await loadParticipantIds(ctx, conversationId));
  emitInside(ctx, others, 'typing', { conversationId, userId: ctx.actor.userId });
}

/** Of people whose role or groups changed, whoever no longer shares a partner group with someone they must, leaves. */
export async function enforcePartnerRule(ctx, userIds) {
  // Partners first: where both sides changed at once, the staff keep their conversation.
  for (const partners of [true, false]) {
    for (const { conversationId: id, memberIds } of await unseatKeptApart(ctx, userIds, { partners })) {
      announceChange(ctx, { kind: 'conversation', id }, memberIds);
    }
  }
}
