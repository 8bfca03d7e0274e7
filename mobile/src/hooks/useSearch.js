import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** A search field's `props`, and its text as `q` once typing has paused. */
export function useSearch(pauseMs = PAUSE_MS) {
  const [value, onChange] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(value.trim()), value ? pauseMs : 0);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return { q: q || undefined, props: { value, onChange } };
}
