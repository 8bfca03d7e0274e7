import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { useDraftTranslations, useTranslatorEnabled } from '@/api/translator';
import { languageName } from '@/i18n/format';
import { showToast } from '@/utils/toast';

import { Button } from '../Button';
import { TextField } from '../fields/TextField';

/** One translation, each field under its `original` wording. `onChange` gets the parts that change. */
export function TranslationEditor({ tag, original, value, errors, onChange }) {
  const { t } = useTranslation('tasks');
  const drafting = useDraftTranslations();
  const canDraft = useTranslatorEnabled() && Boolean(original.title.trim());
  const items = original.checklist.filter(({ text }) => text.trim());
  const textOf = (id) => value.checklist?.find((item) => item.id === id)?.text ?? '';
  const withText = (changedId, text) =>
    items.map(({ id }) => ({ id, text: id === changedId ? text : textOf(id) }));
  const field = (label) => ({ label: `${label} (${languageName(tag)})` });

  function takeDraft({ translations }) {
    if (!translations[tag]) return showToast({ tone: 'danger', message: t('translations.unsupported') });
    const [title, description, ...texts] = translations[tag];
    onChange({ title, description, checklist: items.map(({ id }, index) => ({ id, text: texts[index] })) });
  }

  function draft() {
    const texts = [original.title, original.description, ...items.map(({ text }) => text)];
    drafting.mutate({ language: original.language, targets: [tag], texts }, { onSuccess: takeDraft });
  }

  return (
    <>
      {canDraft && (
        <Button
          variant="secondary"
          icon={Sparkles}
          label={t('translations.draft')}
          busy={drafting.isPending}
          onPress={draft}
        />
      )}
      <TextField
        {...field(t('composer.title'))}
        hint={original.title}
        value={value.title}
        error={errors?.title?.message}
        onChange={(title) => onChange({ title })}
      />
      <TextField
        {...field(t('composer.description'))}
        multiline
        hint={original.description}
        value={value.description}
        error={errors?.description?.message}
        onChange={(description) => onChange({ description })}
      />
      {items.map(({ id, text }, index) => (
        <TextField
          key={id}
          {...field(t('composer.item', { number: index + 1 }))}
          hint={text}
          value={textOf(id)}
          error={errors?.checklist?.[index]?.text?.message}
          onChange={(typed) => onChange({ checklist: withText(id, typed) })}
        />
      ))}
    </>
  );
}
