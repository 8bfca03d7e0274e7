import { cacheOf } from '../cache/edits';
import { enqueue } from '../outbox';
import { useOrgList, useOrgMutation, useOrgQuery } from '../resource';
import { useScope } from '../scope';
import { emitVolatile } from '../socket';
import { storeMessage } from './live';

const MESSAGES_PER_PAGE = 40;

const messagePath = ({ conversationId, id }) => `/conversations/${conversationId}/messages/${id}`;

export const useConversations = () => useOrgList({ kind: 'conversation', path: '/conversations' });

export function useConversation(id) {
  const { orgId } = useScope();
  const placeholderData = () => cacheOf(orgId).find('conversation', id);
  return useOrgQuery({ kind: 'conversation', id, path: `/conversations/${id}`, placeholderData });
}

/** Newest first. */
export const useMessages = (id) =>
  useOrgList({
    kind: 'message',
    id,
    path: `/conversations/${id}/messages`,
    params: { limit: MESSAGES_PER_PAGE },
  });

export const useStartConversation = () =>
  useOrgMutation({
    request: (api, conversation) => api.create('/conversations', conversation),
    refresh: ['conversation'],
  });

export const useEditMessage = () =>
  useOrgMutation({
    request: (api, message) => api.patch(messagePath(message), { text: message.text }),
    onSuccess: storeMessage,
  });

export const useDeleteMessage = () =>
  useOrgMutation({ request: (api, message) => api.delete(messagePath(message)), onSuccess: storeMessage });

/** The outbox lane in which a conversation's messages wait, and leave one at a time. */
export const messageLane = (conversationId) => `conversation/${conversationId}`;

/** Resolves once the message is stored on the device. `files` come from `keepFile`. */
export const queueMessage = (conversationId, { text, files, label }) =>
  enqueue({
    lane: messageLane(conversationId),
    label,
    item: { kind: 'conversation', id: conversationId },
    steps: [...files.map((file) => ({ type: 'upload', file })), { type: 'message', conversationId, text }],
  });

/** What an outbox entry from `queueMessage` will say. */
export const queuedContent = ({ steps }) => ({
  text: steps.at(-1).text,
  attachments: steps.slice(0, -1).map((step) => step.file),
});

export function queueReadMark(conversationId, seq) {
  const lane = `${messageLane(conversationId)}/read`;
  return enqueue({ lane, replaces: lane, silent: true, steps: [{ type: 'readMark', conversationId, seq }] });
}

export const sayTyping = (conversationId) => emitVolatile('typing', { conversationId });
