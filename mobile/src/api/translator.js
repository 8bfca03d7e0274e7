import { useOrgMutation, useOrgQuery } from './resource';

/** An engine without a graphics card takes minutes for a long text. */
export const TRANSLATOR_PATIENCE = { timeout: 10 * 60_000 };

/** Whether the operator has set up machine translation. For managers. */
export const useTranslatorEnabled = () =>
  useOrgQuery({ kind: 'translator', path: '/translator' }).data?.enabled ?? false;

/** `mutate({ language, targets, texts })` gives `{ translations: { <target>: texts }, unsupported }`. */
export const useDraftTranslations = () =>
  useOrgMutation({ request: (api, input) => api.post('/translator/drafts', input, TRANSLATOR_PATIENCE) });
