import Bot from 'lucide-react-native/icons/bot';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isBlank } from '#domain/forms/answers.js';
import { Banner } from '@/components/Banner';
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

const machineMarkOf = (tag) => `translations.${tag}.machine`;

function Wording({ form, language, tag, isUnconfirmed }) {
  const { t } = useTranslation('translations');
  const { getValues, setValue } = form;
  const setMachineMark = (value) => setValue(machineMarkOf(tag), value, { shouldDirty: true });
  const texts = translatableTexts(getValues(), tag);
  const entered = useWatch({ control: form.control, name: texts.map(({ name }) => name) });
  const open = texts.filter((_text, index) => isBlank(entered[index])).slice(0, TEXTS_AT_ONCE);

  // What was typed while the engine worked stays too.
  const fillIn = ({ [tag]: drafts = [] }) =>
    drafts.forEach((text, index) => {
      if (!isBlank(getValues(open[index].name))) return;
      setValue(open[index].name, text, { shouldDirty: true });
      setMachineMark(true);
    });

  return (
    <>
      <MachineDraftButton
        language={language}
        targets={open.length ? [tag] : []}
        texts={open.map(({ original }) => original)}
        onDrafted={fillIn}
      />
      {isUnconfirmed && <Banner tone="draft" icon={Bot} message={t('unconfirmed')} />}
      {[...new Set(texts.map(({ field }) => field))].map((key) => (
        <Card key={key ?? 'heading'}>
          {texts
            .filter(({ field }) => field === key)
            .map(({ name, original }) => (
              <View key={name} className="gap-1">
                <Text variant="secondary">{original}</Text>
                <TextField
                  hideLabel
                  label={original}
                  control={form.control}
                  name={name}
                  {...(name.endsWith('.description') ? { multiline: true } : { wraps: true })}
                />
              </View>
            ))}
        </Card>
      ))}
      {isUnconfirmed && (
        <Button variant="secondary" label={t('confirm')} onPress={() => setMachineMark(false)} />
      )}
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
  const machineMarks = useWatch({ control, name: tags.map(machineMarkOf) });
  const isUnconfirmed = (one) => Boolean(machineMarks[tags.indexOf(one)]);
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
        markOf={(one) => isUnconfirmed(one) && 'machine'}
        onChoose={setChosen}
        onAdd={add}
      />
      {tag && (
        <>
          <Wording key={tag} form={form} language={language} tag={tag} isUnconfirmed={isUnconfirmed(tag)} />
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
