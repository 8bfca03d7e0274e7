import { matchLanguage } from '#domain/languages.js';
import { useMembership, useUser } from './useSession';

/** The language that this person reads and writes content in, which the interface may lack. */
export function useReaderLanguage() {
  const { defaultLanguage } = useMembership();
  return useUser().language ?? defaultLanguage;
}

/** Whether the reader gets the original for want of a translation. */
export const useReadsOriginal = (item) => !matchLanguage(useReaderLanguage(), [item.shownLanguage]);
