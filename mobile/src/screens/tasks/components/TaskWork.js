import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { responseStepOf } from '@/api/formFiles';
import { locationIdOf } from '@/api/taskWork';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { FormFields } from '@/components/forms/FormFields';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { LanguageNote } from '@/components/translations/LanguageNote';
import { useAnswers } from '@/hooks/useAnswers';

import { Checklist, FixedChecklist } from './Checklist';

function TaskForm(fields) {
  const { title, description, shownLanguage, machineTranslated } = fields.fill.form;
  return (
    <Section title={title}>
      {machineTranslated && <LanguageNote item={fields.fill.form} />}
      {description ? (
        <Text language={shownLanguage} alignStart>
          {description}
        </Text>
      ) : null}
      <FormFields {...fields} />
    </Section>
  );
}

function UnsentForm({ form, values }) {
  return <TaskForm disabled fill={useAnswers(form, values)} />;
}

/** An answer that lies in the outbox, waiting or refused. */
function UnsentAnswer({ task: { locations, checklist, form }, entry }) {
  const location = locations.length > 1 && locations.find(({ id }) => id === locationIdOf(entry));
  const response = responseStepOf(entry);
  return (
    <>
      {location && (checklist.length > 0 || response) && <Text variant="heading">{location.name}</Text>}
      <FixedChecklist items={checklist} checkedIds={entry.checkedIds} />
      {response && <UnsentForm form={form} values={response.values} />}
    </>
  );
}

/** The location, checklist and form of a task. `anchor(name)` gives the ref by which a part is scrolled to. */
export function TaskWork({ task, work, anchor, scrollRef }) {
  const { t } = useTranslation('tasks');
  const { checklist, form, assignment } = task;
  const { canWork, fill, unsent } = work;
  const editable = canWork && assignment.counted;
  const unsentAnswers = canWork ? [] : unsent.answers;
  const showsCurrent =
    !unsentAnswers.length || (!unsent.completion && (unsent.hasLooseTicks || fill.hasDraft));
  // Once the answers have reached the server they are read there.
  const showsForm = form && assignment?.counted && (canWork || !assignment.doneAt);
  return (
    <>
      {canWork && task.locations.length > 1 && (
        <View ref={anchor('location')} collapsable={false}>
          <ChoiceField
            label={t('work.answerFor')}
            options={work.choices.map(({ id, name }) => ({ value: id, label: name }))}
            value={work.location?.id}
            onChange={work.chooseLocation}
            error={work.locationMissing ? t('problems.chooseLocation') : undefined}
          />
        </View>
      )}
      {editable && <Checklist items={checklist} work={work} anchor={anchor} />}
      {!editable && showsCurrent && <FixedChecklist items={checklist} checkedIds={work.checkedIds} />}
      {showsCurrent && showsForm && <TaskForm fill={fill} scrollRef={scrollRef} disabled={!editable} />}
      {unsentAnswers.map((entry) => (
        <UnsentAnswer key={entry.id} task={task} entry={entry} />
      ))}
    </>
  );
}
