import { useEffect } from 'react';
import { prefetchArticle } from '@/api/news';
import { useScope } from '@/api/scope';
import { loadMarkdownView } from '../components/ArticleBody';

const PREFETCHED = 5;

/** Fetches the first articles that still need the reader, so that they open later where there is no signal. */
export function usePrefetchedArticles(articles) {
  const { userId, orgId } = useScope();
  useEffect(() => {
    const waiting = articles.filter(({ unread, awaitsAck }) => unread || awaitsAck).slice(0, PREFETCHED);
    waiting.forEach(({ id }) => prefetchArticle({ userId, orgId }, id));
    if (waiting.length) loadMarkdownView();
  }, [articles, userId, orgId]);
}
