import {
  messageChangesSchema,
  newConversationSchema,
  newMessageSchema,
  readMarkSchema,
} from '#domain/schemas/chat.js';
import { pageQuery } from '#domain/schemas/common.js';
import { conversation, message } from '#schemas/chat.js';
import { page } from '#schemas/shapes.js';
import {
  getConversation,
  listConversations,
  markRead,
  startConversation,
} from '#services/chat/conversations.js';
import { deleteMessage, editMessage, getMessages, sendMessage } from '#services/chat/messages.js';

const placeOf = ({ id, messageId }) => ({ conversationId: id, messageId });

export default [
  {
    route: 'GET /conversations',
    summary: "The caller's conversations, latest message first",
    access: 'member',
    shared: true,
    query: pageQuery(),
    returns: page(conversation),
    run: (ctx, { query }) => listConversations(ctx, query),
  },
  {
    route: 'POST /conversations',
    summary: 'Start a group conversation, or open the direct one with a person',
    access: 'member',
    body: newConversationSchema,
    returns: conversation,
    run: (ctx, { body }) => startConversation(ctx, body),
  },
  {
    route: 'GET /conversations/:id',
    summary: 'One conversation, with everyone in it and how far each has read',
    access: 'member',
    returns: conversation,
    run: (ctx, { params }) => getConversation(ctx, params.id),
  },
  {
    route: 'POST /conversations/:id/read',
    summary: 'Mark messages as read, as the socket event `read` does',
    access: 'member',
    body: readMarkSchema,
    run: (ctx, { params, body }) => markRead(ctx, { ...body, conversationId: params.id }),
  },
  {
    route: 'GET /conversations/:id/messages',
    summary: 'Messages, newest first',
    access: 'member',
    query: pageQuery(),
    returns: page(message),
    run: (ctx, { params, query }) => getMessages(ctx, params.id, query),
  },
  {
    route: 'POST /conversations/:id/messages',
    summary: 'Send a message, as the socket event `message:send` does',
    access: 'member',
    body: newMessageSchema,
    returns: message,
    run: (ctx, { params, body }) => sendMessage(ctx, { ...body, conversationId: params.id }),
  },
  {
    route: 'PATCH /conversations/:id/messages/:messageId',
    summary: "Change the text of one's own message",
    access: 'member',
    body: messageChangesSchema,
    returns: message,
    run: (ctx, { params, body }) => editMessage(ctx, placeOf(params), body),
  },
  {
    route: 'DELETE /conversations/:id/messages/:messageId',
    summary: "Delete one's own message",
    access: 'member',
    returns: message,
    run: (ctx, { params }) => deleteMessage(ctx, placeOf(params)),
  },
];
