import { useRef, useState } from 'react';
import { queueMessage } from '@/api/chat';
import { dropKeptFile, keepFile } from '@/api/files';
import { useDraft } from '@/hooks/useDraft';
import { summaryOf } from '../naming';

const EMPTY = { text: '', files: [] };
const LABEL_LENGTH = 140;

/** The message being written in a conversation. It is on the device from the first keystroke until it is sent. */
export function useMessageDraft(conversationId) {
  const stored = useDraft(`conversation/${conversationId}`);
  const [draft, setDraft] = useState(stored.initial ?? EMPTY);
  // Keeping a file takes a while, and a second tap on Send can come before the next render.
  const latest = useRef(draft);

  function change(changes) {
    const next = { ...latest.current, ...changes };
    latest.current = next;
    setDraft(next);
    stored.save(next.text.trim() || next.files.length ? next : null);
  }

  async function send() {
    const { files } = latest.current;
    const text = latest.current.text.trim();
    if (!text && !files.length) return;
    const label = summaryOf({ text: text.slice(0, LABEL_LENGTH), attachmentCount: files.length });
    const queued = queueMessage(conversationId, { text, files, label });
    change(EMPTY);
    // The device is full. The outbox has said so, and the message goes back into the box.
    await queued.catch(() => change({ text, files }));
  }

  return {
    ...draft,
    send,
    setText: (text) => change({ text }),
    async addFiles(picked) {
      const kept = await Promise.all(picked.map(keepFile));
      change({ files: [...latest.current.files, ...kept] });
    },
    removeFile(file) {
      change({ files: latest.current.files.filter((other) => other !== file) });
      dropKeptFile(file);
    },
  };
}
