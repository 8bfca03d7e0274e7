import { deliver } from '../chat/deliver';

const READ = { event: 'read', route: 'read' };

/** `{ type: 'readMark', conversationId, seq }` */
export const run = ({ conversationId, seq }, { api }) => deliver(api, READ, { conversationId, seq });
