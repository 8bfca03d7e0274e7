import { useRef, useState } from 'react';
import { reasonOf } from '@/api/failures';
import { useUpload } from '@/api/files';

/** The files on their way up, each with `progress` or `error`. `onUploaded` gets each attachment, in order. */
export function useUploads(onUploaded) {
  const upload = useUpload();
  const [pending, setPending] = useState([]);
  const removed = useRef(new Set());
  const queue = useRef(Promise.resolve());

  const show = (file, state) =>
    setPending((all) => all.map((entry) => (entry.file === file ? { file, ...state } : entry)));

  function remove(file) {
    removed.current.add(file);
    setPending((all) => all.filter((entry) => entry.file !== file));
  }

  async function send(file) {
    if (removed.current.has(file)) return;
    try {
      const attachment = await upload(file, (progress) => show(file, { progress }));
      if (!removed.current.has(file)) onUploaded(attachment);
      remove(file);
    } catch (error) {
      show(file, { error: reasonOf(error), retryable: error.retryable });
    }
  }

  function start(file) {
    show(file, { progress: 0 });
    queue.current = queue.current.then(() => send(file));
  }

  function add(files) {
    setPending((all) => [...all, ...files.map((file) => ({ file }))]);
    files.forEach(start);
  }

  return { pending, add, remove, retry: start };
}
