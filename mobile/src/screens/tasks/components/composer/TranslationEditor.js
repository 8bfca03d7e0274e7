import Bot from 'lucide-react-native/icons/bot';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { languageName } from '@/i18n/format';

import { itemText, writtenItems } from './taskTranslations';

/** One translation, each field over its `original` wording. `onChange` gets the parts that change. */
export function TranslationEditor({ tag, original, value, errors, onChange }) {
  const { t } = useTranslation('tasks');
  const items = writtenItems(original.checklist);
  const withText = (changedId, text) =>
    items.map(({ id }) => ({ id, text: id === changedId ? text : itemText(value, id) }));
  const labelled = (label) => `${label} (${languageName(tag)})`;

  return (
    <>
      {value.machine && <Banner tone="draft" icon={Bot} message={t('translations:unconfirmed')} />}
      <TextField
        wraps
        label={labelled(t('composer.title'))}
        hint={original.title}
        value={value.title}
        error={errors?.title?.message}
        onChange={(title) => onChange({ title })}
      />
      {original.description || value.description ? (
        <TextField
          multiline
          label={labelled(t('composer.description'))}
          hint={original.description}
          value={value.description}
          error={errors?.description?.message}
          onChange={(description) => onChange({ description })}
        />
      ) : null}
      {items.map(({ id, text }, index) => (
        <TextField
          key={id}
          wraps
          label={labelled(t('composer.item', { number: index + 1 }))}
          hint={text}
          value={itemText(value, id)}
          error={errors?.checklist?.[index]?.text?.message}
          onChange={(typed) => onChange({ checklist: withText(id, typed) })}
        />
      ))}
      {value.machine && (
        <Button
          variant="secondary"
          label={t('translations:confirm')}
          onPress={() => onChange({ machine: false })}
        />
      )}
    </>
  );
}
