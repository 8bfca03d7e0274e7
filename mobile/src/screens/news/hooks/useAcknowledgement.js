import { acknowledgementIdOf } from '@/api/news';
import { useOutbox } from '@/hooks/useOutbox';

function stateOf({ acknowledgedAt, awaitsAck }, entry) {
  if (acknowledgedAt) return 'given';
  if (entry) return entry.status === 'refused' ? 'refused' : 'waiting';
  return awaitsAck ? 'asked' : null;
}

/** The reader's acknowledgement, with its `entry` in the outbox. It is evidence, so only the server makes it `given`. */
export function useAcknowledgement(article) {
  const [entry] = useOutbox({ id: acknowledgementIdOf(article) });
  return { state: stateOf(article, entry), entry };
}
