import { problem } from '#domain/validation.js';
import { forbidden, found, invalid } from '#core/errors.js';
import { findOwnConversation } from '#repositories/chat/conversations.js';
import { findMessageInOwnConversations, lockMessage } from '#repositories/chat/messages.js';
import { anyKeptApart, findParticipantIds } from '#repositories/chat/participants.js';
import { searchPeople } from '#repositories/members/people.js';
import { knownPeopleScope } from './people.js';

// A conversation is read by those who are in it and by no one else, admins included.

export const loadConversation = async (ctx, id) => found(await findOwnConversation(ctx, id));

export const loadParticipantIds = async (ctx, id) => found(await findParticipantIds(ctx, id));

export const readsAnyMessage = async (ctx, ids) => Boolean(await findMessageInOwnConversations(ctx, ids));

/** A message that is about to be changed: locked, and 403 for anyone in the conversation but its sender. */
export async function loadOwnMessage(ctx, { conversationId, messageId }) {
  const memberIds = await loadParticipantIds(ctx, conversationId);
  const message = found(await lockMessage(ctx, conversationId, messageId));
  if (message.senderId !== ctx.actor.userId) throw forbidden();
  return { message, memberIds };
}

/** The actor must know of everyone, and each partner must share a partner group with every other participant. */
export async function requireMayMeet(ctx, userIds) {
  const scope = knownPeopleScope(ctx.actor);
  const known = await searchPeople(ctx, { scope, userIds, limit: userIds.length });
  if (known.length < userIds.length) throw invalid({ memberIds: problem('validation:unknownPerson') });
  if (await anyKeptApart(ctx, userIds)) throw invalid({ memberIds: problem('chat:partnerApart') });
}
