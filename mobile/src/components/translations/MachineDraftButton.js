import Bot from 'lucide-react-native/icons/bot';
import { useTranslation } from 'react-i18next';
import { useDraftTranslations, useTranslatorEnabled } from '@/api/translator';
import { Button } from '../Button';
import { reportDrafts } from './reportDrafts';

/**
 * Has the operator's engine, if there is one, put `texts` from `language` into each of `targets`.
 * `onDrafted` gets the texts by language.
 */
export function MachineDraftButton({ language, targets, texts, onDrafted }) {
  const { t } = useTranslation('translations');
  const drafting = useDraftTranslations();
  if (!useTranslatorEnabled() || !targets.length) return null;

  function onSuccess({ translations, unsupported }) {
    onDrafted(translations);
    reportDrafts({ drafted: Object.keys(translations), unsupported });
  }

  return (
    <Button
      variant="secondary"
      icon={Bot}
      label={t('draft')}
      busy={drafting.isPending}
      disabled={!texts.some((text) => text.trim())}
      onPress={() => drafting.mutate({ language, targets, texts }, { onSuccess })}
    />
  );
}
