import { useRef, useState } from 'react';
import { refreshNow } from '@/api/cache/refresh';
import { apiFor } from '@/api/client';
import { useScope } from '@/api/scope';
import { changesBetween, toInput, valuesOf } from './articleValues';

/**
 * Sends a form's changes to the server, one save after the other. `base` is what the server is known to hold:
 * `{ id?, clientId, version, status, values }`. After a save that someone else has overtaken, `conflict` is their article.
 */
export function useArticleSaver(form, initialBase) {
  const { orgId } = useScope();
  const [base, setBase] = useState(initialBase);
  const [conflict, setConflict] = useState(null);
  const latest = useRef(base);
  const queue = useRef(Promise.resolve());

  function rebase({ id, version, status }, values) {
    latest.current = { ...latest.current, id, version, status, values };
    setBase(latest.current);
  }

  async function send(extra) {
    const api = apiFor(orgId);
    const values = { ...form.getValues() };
    if (!latest.current.id) {
      // Made with a title alone, so that it does not matter which try the server answers.
      const created = await api.post('/news', { title: values.title, clientId: latest.current.clientId });
      rebase(created, valuesOf(created));
    }
    const { id, version, values: stored } = latest.current;
    const changes = { ...toInput(changesBetween(stored, values)), ...extra };
    if (!Object.keys(changes).length) return latest.current;
    try {
      const saved = await api.patch(`/news/${id}`, { ...changes, version });
      rebase(saved, values);
      refreshNow([{ orgId, kind: 'article', id }]);
      return saved;
    } catch (error) {
      if (error.code === 'ARTICLE_EDIT_CONFLICT') setConflict(await api.get(`/news/${id}`));
      throw error;
    }
  }

  function save(extra) {
    const saving = queue.current.then(() => send(extra));
    queue.current = saving.catch(() => {});
    return saving;
  }

  /** Goes on from the other person's save. Keeping one's own keeps only the fields that one has changed. */
  function resolveConflict({ keepOwn }) {
    const own = keepOwn ? changesBetween(latest.current.values, form.getValues()) : {};
    rebase(conflict, valuesOf(conflict));
    form.reset({ ...valuesOf(conflict), ...own });
    setConflict(null);
  }

  return { base, save, conflict, resolveConflict };
}
