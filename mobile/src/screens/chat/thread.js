import { queuedContent } from '@/api/chat';
import { isSameDay } from './naming';

const RUN_MS = 5 * 60_000;

/** A message is read once everyone who is still there has read it. */
function readByAllUpTo({ others }) {
  const marks = others.filter(({ present }) => present).map(({ readSeq }) => readSeq);
  return marks.length ? Math.min(...marks) : Math.max(0, ...others.map(({ readSeq }) => readSeq));
}

const continues = (earlier, later) =>
  Boolean(earlier && later) &&
  earlier.message.senderId === later.message.senderId &&
  isSameDay(earlier.message.sentAt, later.message.sentAt) &&
  new Date(later.message.sentAt) - new Date(earlier.message.sentAt) < RUN_MS;

/**
 * The rows of a conversation, oldest first: what the server has, then what waits in the outbox. One's own rows have
 * a `state`: pending, refused, sent or read.
 */
export function threadRows({ conversation, messages, entries, userId }) {
  const readUpTo = readByAllUpTo(conversation);
  const stored = messages.map((message) => ({
    // The same key before and after sending, so that the row stays in place.
    key: `${message.senderId}/${message.clientId}`,
    message,
    state: message.senderId === userId ? (message.seq <= readUpTo ? 'read' : 'sent') : null,
  }));
  const storedKeys = new Set(stored.map(({ key }) => key));
  const waiting = entries
    .map((entry) => ({
      key: `${userId}/${entry.id}`,
      message: { ...queuedContent(entry), senderId: userId, sentAt: entry.createdAt },
      entry,
      state: entry.status === 'refused' ? 'refused' : 'pending',
    }))
    .filter(({ key }) => !storedKeys.has(key));

  return [...stored.reverse(), ...waiting].map((row, index, rows) => {
    const [previous, next] = [rows[index - 1], rows[index + 1]];
    return {
      ...row,
      startsDay: !previous || !isSameDay(previous.message.sentAt, row.message.sentAt),
      startsRun: !continues(previous, row),
      endsRun: !continues(row, next) || row.state !== next.state,
    };
  });
}
