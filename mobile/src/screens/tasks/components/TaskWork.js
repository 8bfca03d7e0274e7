import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckboxField } from '@/components/fields/CheckboxField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { FormFields } from '@/components/forms/FormFields';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

/** The location, checklist and form of a task. `anchor(name)` gives the ref by which a part is scrolled to. */
export function TaskWork({ task, work, anchor, scrollRef }) {
  const { t } = useTranslation('tasks');
  const { checklist, form, assignment } = task;
  const disabled = !work.canWork || !assignment.counted;
  // Once the answers have reached the server they are read there.
  const showsForm =
    form && assignment?.counted && (work.canWork || !assignment.doneAt || work.unsent.refusal);
  return (
    <>
      {work.canWork && work.choices.length > 1 && (
        <View ref={anchor('location')} collapsable={false}>
          <ChoiceField
            label={t('work.answerFor')}
            options={work.choices.map(({ id, name }) => ({ value: id, label: name }))}
            value={work.locationId}
            onChange={work.chooseLocation}
            error={work.locationMissing ? t('problems.chooseLocation') : undefined}
          />
        </View>
      )}
      {checklist.length > 0 && (
        <Section title={t('checklist')}>
          {checklist.map(({ id, text, required }) => (
            <View key={id} ref={anchor(id)} collapsable={false}>
              <CheckboxField
                label={text}
                hint={required ? t('required') : undefined}
                value={work.checkedIds.includes(id)}
                onChange={() => work.toggle(id)}
                error={work.missingIds.includes(id) ? t('problems.tickMissing') : undefined}
                disabled={disabled}
              />
            </View>
          ))}
        </Section>
      )}
      {showsForm && (
        <Section title={form.title}>
          {form.description ? <Text language={form.shownLanguage}>{form.description}</Text> : null}
          <FormFields fill={work.fill} scrollRef={scrollRef} disabled={disabled} />
        </Section>
      )}
    </>
  );
}
