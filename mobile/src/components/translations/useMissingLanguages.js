import { EMPTY_AUDIENCE, isEmptyAudience } from '#domain/audiences.js';
import { matchLanguage } from '#domain/languages.js';
import { useAudienceBreakdown } from '@/api/audiences';

/** The languages of an audience that none of `tags` serves, each with its `count` of readers. */
export function useMissingLanguages(audience = EMPTY_AUDIENCE, tags) {
  const { data } = useAudienceBreakdown(audience);
  const languages = isEmptyAudience(audience) ? [] : (data?.languages ?? []);
  return languages.filter(({ language }) => !matchLanguage(language, tags));
}
