import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isBlank } from '#domain/forms/answers.js';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LanguageField } from '@/components/fields/LanguageField';
import { TextField } from '@/components/fields/TextField';
import { Text } from '@/components/Text';
import { LanguageChips } from '@/components/translations/LanguageChips';
import { MachineDraftButton } from '@/components/translations/MachineDraftButton';
import { useMissingLanguages } from '@/components/translations/useMissingLanguages';
import { languageName } from '@/i18n/format';
import { translatableTexts, translatedInto } from './builderValues';

const TEXTS_AT_ONCE = 1000;

function Wording({ form, language, tag }) {
  const { getValues, setValue } = form;
  const texts = translatableTexts(getValues(), tag);
  const entered = useWatch({ control: form.control, name: texts.map(({ name }) => name) });
  const open = texts.filter((_text, index) => isBlank(entered[index])).slice(0, TEXTS_AT_ONCE);

  // What was typed while the engine worked stays too.
  const fillIn = ({ [tag]: drafts = [] }) =>
    drafts.forEach((text, index) => {
      if (isBlank(getValues(open[index].name))) setValue(open[index].name, text, { shouldDirty: true });
    });

  return (
    <>
      <MachineDraftButton
        language={language}
        targets={open.length ? [tag] : []}
        texts={open.map(({ original }) => original)}
        onDrafted={fillIn}
      />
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
  const { t } = useTranslation('translations');
  const { control, setValue } = form;
  const [language, languages, audience] = useWatch({ control, name: ['language', 'languages', 'audience'] });
  const tags = translatedInto({ language, languages });
  const missing = useMissingLanguages(audience, [language, ...tags]);
  const [chosen, setChosen] = useState();
  const tag = tags.includes(chosen) ? chosen : tags[0];
  const setLanguages = (next) => setValue('languages', [...new Set(next)], { shouldDirty: true });

  function add(added) {
    setLanguages([...tags, added]);
    setChosen(added);
  }

  return (
    <>
      <LanguageField control={control} name="language" label={t('original')} hint={t('hint')} />
      <LanguageChips
        {...{ tags, missing }}
        original={language}
        chosen={tag}
        onChoose={setChosen}
        onAdd={add}
      />
      {tag && (
        <>
          <Wording key={tag} form={form} language={language} tag={tag} />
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
