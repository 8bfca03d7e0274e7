import { readsAnyMessage } from '#policies/chat.js';
import { listConversationsOf } from '#repositories/chat/conversations.js';
import { listMessagesBy } from '#repositories/chat/messages.js';
import { countUnreadMessages, unseatEverywhere } from '#repositories/chat/participants.js';
import { FILE_HOLDER } from './messages.js';

export { enforcePartnerRule as membersChanged } from './conversations.js';

export const readsFileHolder = (ctx, { kind, ids }) => kind === FILE_HOLDER && readsAnyMessage(ctx, ids);

export const countUnread = async (ctx, actors) => ({ chat: await countUnreadMessages(ctx, actors) });

export const exportPerson = async (ctx, userId) => ({
  conversations: await listConversationsOf(ctx, userId),
  messages: await listMessagesBy(ctx, userId),
});

export const erasePerson = unseatEverywhere;
