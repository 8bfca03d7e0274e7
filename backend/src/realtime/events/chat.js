import { inConversation, newMessageSchema, readMarkSchema } from '#domain/schemas/chat.js';
import { markRead, signalTyping } from '#services/chat/conversations.js';
import { sendMessage } from '#services/chat/messages.js';

export default [
  {
    event: 'message:send',
    access: 'member',
    body: inConversation(newMessageSchema),
    eager: true,
    async run(ctx, body, socket) {
      const message = await sendMessage(ctx, body);
      ctx.afterCommit(() => socket.emit('message:ack', { clientId: message.clientId, id: message.id }));
      return message;
    },
  },
  { event: 'typing', access: 'member', body: inConversation(), readOnly: true, run: signalTyping },
  { event: 'read', access: 'member', body: inConversation(readMarkSchema), run: markRead },
];
