import { useEffect, useState } from 'react';
import { Text } from '@/components/Text';
import { useOnline } from '@/hooks/useOnline';

let loaded;

/** Resolves to the renderer, or to null if its code cannot be fetched now. */
export async function loadMarkdownView() {
  loaded ??= await import('./MarkdownView').catch(() => null);
  return loaded;
}

/** An article's markdown. Without the renderer, offline, it is still there to read as it was typed. */
export function ArticleBody({ body, language, images }) {
  const online = useOnline();
  const [code, setCode] = useState(loaded ?? undefined);
  useEffect(() => void loadMarkdownView().then(setCode), [online]);
  if (code) return <code.MarkdownView body={body} language={language} images={images} />;
  return code === null ? <Text language={language}>{body}</Text> : null;
}
