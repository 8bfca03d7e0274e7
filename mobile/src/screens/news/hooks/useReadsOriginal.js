import { matchLanguage } from '#domain/languages.js';
import { useMembership, useUser } from '@/hooks/useSession';

export function useReaderLanguage() {
  const { defaultLanguage } = useMembership();
  return useUser().language ?? defaultLanguage;
}

/** Whether the reader gets the original for want of a translation. */
export const useReadsOriginal = (article) => !matchLanguage(useReaderLanguage(), [article.shownLanguage]);
