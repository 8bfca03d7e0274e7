import { deliver } from '../chat/deliver';
import { storeMessage } from '../chat/live';

const SEND = { event: 'message:send', route: 'messages' };

/** `{ type: 'message', conversationId, text }`, after one upload step for each of its files. */
export async function run({ conversationId, text }, { api, clientId, results }) {
  storeMessage(await deliver(api, SEND, { conversationId, text, attachments: results, clientId }));
}
