import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isBlank } from '#domain/forms/answers.js';
import { useDraftTranslations, useTranslatorEnabled } from '@/api/translator';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LanguageField } from '@/components/fields/LanguageField';
import { TextField } from '@/components/fields/TextField';
import { FilterChips } from '@/components/FilterChips';
import { Text } from '@/components/Text';
import { languageName } from '@/i18n/format';
import { showToast } from '@/utils/toast';
import { translatableTexts, translatedInto } from './builderValues';

const TEXTS_AT_ONCE = 1000;

function MachineDraft({ form: { getValues, setValue }, tag, texts }) {
  const { t } = useTranslation('forms');
  const drafting = useDraftTranslations();
  const isOpen = ({ name }) => isBlank(getValues(name));

  function draft() {
    const open = texts.filter(isOpen).slice(0, TEXTS_AT_ONCE);
    if (!open.length) return showToast({ message: t('translations.complete') });
    const fillIn = ({ translations: { [tag]: drafts } }) => {
      open.forEach(
        (text, index) => drafts && isOpen(text) && setValue(text.name, drafts[index], { shouldDirty: true }),
      );
      showToast({ message: t(drafts ? 'translations.drafted' : 'translations.unsupported') });
    };
    const input = {
      language: getValues('language'),
      targets: [tag],
      texts: open.map(({ original }) => original),
    };
    drafting.mutate(input, { onSuccess: fillIn });
  }

  return (
    <Button
      variant="secondary"
      icon={Sparkles}
      label={t('translations.draft')}
      busy={drafting.isPending}
      onPress={draft}
    />
  );
}

function Wording({ form, tag }) {
  const canDraft = useTranslatorEnabled();
  const texts = translatableTexts(form.getValues(), tag);
  return (
    <>
      {canDraft && <MachineDraft form={form} tag={tag} texts={texts} />}
      {[...new Set(texts.map(({ field }) => field))].map((key) => (
        <Card key={key ?? 'heading'}>
          {texts
            .filter(({ field }) => field === key)
            .map(({ name, original }) => (
              <View key={name} className="gap-1">
                <Text variant="secondary">{original}</Text>
                <TextField hideLabel label={original} control={form.control} name={name} />
              </View>
            ))}
        </Card>
      ))}
    </>
  );
}

/** The form's wording in further languages, each text under its original. */
export function Translations({ form }) {
  const { t } = useTranslation('forms');
  const { control, setValue } = form;
  const [language, languages] = useWatch({ control, name: ['language', 'languages'] });
  const tags = translatedInto({ language, languages });
  const [chosen, setChosen] = useState();
  const tag = tags.includes(chosen) ? chosen : tags[0];
  const setLanguages = (next) => setValue('languages', [...new Set(next)], { shouldDirty: true });

  function add(added) {
    setLanguages([...tags, added]);
    setChosen(added);
  }

  return (
    <>
      <LanguageField control={control} name="language" label={t('translations.original')} />
      <LanguageField label={t('translations.add')} hint={t('translations.hint')} onChange={add} />
      {tag && (
        <>
          <FilterChips
            label={t('builder.tabs.translations')}
            options={tags.map((value) => ({ value, label: languageName(value) }))}
            value={tag}
            onChange={setChosen}
          />
          <Wording key={tag} form={form} tag={tag} />
          <Button
            variant="danger"
            icon={Trash}
            label={t('common:removeNamed', { name: languageName(tag) })}
            onPress={() => setLanguages(tags.filter((other) => other !== tag))}
          />
        </>
      )}
    </>
  );
}
