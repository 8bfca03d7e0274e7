import Send from 'lucide-react-native/icons/send';
import { useDeferredValue } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { taskChangesSchema } from '#domain/schemas/tasks.js';
import { wasSent } from '#domain/tasks.js';

import { useUploading } from '@/api/files';
import { useSaveTask, useTaskToEdit } from '@/api/tasks';
import { ReadersNotice } from '@/components/audience/ReadersNotice';
import { RecipientsField } from '@/components/audience/RecipientsField';
import { Banner } from '@/components/Banner';
import { AlsoSendFields } from '@/components/copies/AlsoSendFields';
import { TextField } from '@/components/fields/TextField';
import { AttachmentsField } from '@/components/files/AttachmentsField';
import { FormPicker } from '@/components/forms/FormPicker';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { useAlsoSend } from '@/hooks/useAlsoSend';
import { useFinish } from '@/hooks/useDiscardGuard';
import { useKeptValues } from '@/hooks/useKeptValues';
import { useReaderLanguage } from '@/hooks/useReaderLanguage';
import { useUser } from '@/hooks/useSession';
import { errorMessage, schemaResolver, showFieldErrors } from '@/i18n/validation';
import { haptics } from '@/platform/haptics';
import { showToast } from '@/utils/toast';

import { ChecklistField } from './components/composer/ChecklistField';
import { CompletionField } from './components/composer/CompletionField';
import { DeadlineFields } from './components/composer/DeadlineFields';
import { FollowUpFields } from './components/composer/FollowUpFields';
import { ScheduleFields } from './components/composer/ScheduleFields';
import {
  blankValues,
  copiedValues,
  sendableSchema,
  toInput,
  valuesOf,
} from './components/composer/taskValues';
import { TranslationFields } from './components/composer/TranslationFields';

const resolveDraft = schemaResolver(taskChangesSchema, toInput);
const resolveSendable = schemaResolver(sendableSchema, toInput);
const resolver = (values) => (values.status === 'draft' ? resolveDraft : resolveSendable)(values);

const SAVED_AS = { draft: 'composer.draftSaved', scheduled: 'composer.scheduled', sent: 'composer.sent' };

/** What may still change once a task has gone out. */
const withoutFixedParts = ({ checklist, formId, audience, completion, sendAt, repeat, ...free }) => free;

/** `task` is the one being edited, if any. */
function Composer({ task, coOwners, defaultValues, keptAs }) {
  const { t } = useTranslation('tasks');
  const form = useForm({ defaultValues, resolver });
  useKeptValues(form, keptAs);
  const { control, formState } = form;
  const [timing, status] = useWatch({ control, name: ['timing', 'status'] });
  const save = useSaveTask();
  const uploading = useUploading();
  const finish = useFinish();
  const isSent = Boolean(task) && wasSent(task);
  const isPlanned = Boolean(task) && task.status !== 'draft';
  const others = useAlsoSend('task', task?.id, !isPlanned);
  // The fields in view are painted first.
  const drawsRest = useDeferredValue(true, false);

  async function onSuccess(saved) {
    if (saved.status === 'draft') others.keepFor(saved.id);
    else if (await others.send(saved)) return finish('Copies', { id: saved.id });
    const wentOut = wasSent(saved) && !isSent;
    haptics.success();
    showToast({
      tone: 'success',
      message: t((saved.status !== task?.status && SAVED_AS[saved.status]) || 'common:saved'),
    });
    if (wentOut) finish('TaskProgress', { id: saved.id });
    else if (task) finish();
    else finish('Task', { id: saved.id });
  }

  const store = (input) =>
    save.mutate(
      { id: task?.id, ...(isSent ? withoutFixedParts(input) : input) },
      { onSuccess, onError: (error) => showFieldErrors(form, error) },
    );

  const button = (wish, label) => ({
    label,
    busy: save.isPending && status === wish,
    disabled: uploading || (save.isPending && status !== wish),
    onPress() {
      form.setValue('status', wish);
      const isAddressed = wish === 'draft' || others.check();
      form.handleSubmit((input) => isAddressed && store(input))();
    },
  });
  const sendLabel = timing === 'now' ? (others.sendLabel ?? t('common:send')) : t('composer.schedule');
  const problem = errorMessage(formState.errors) || others.hasProblem;

  return (
    <ComposerScreen
      title={t(task ? 'composer.edit' : 'composer.new')}
      {...others.header}
      dirty={formState.isDirty}
      submit={isPlanned ? button('sent', t('common:save')) : { ...button('sent', sendLabel), icon: Send }}
      secondary={!isSent && button('draft', t('composer.saveDraft'))}
      notice={problem && <Banner tone="danger" message={t('composer.check')} />}
    >
      {isSent && <Banner message={t('composer.fixedParts')} />}
      {isSent && <ReadersNotice audience={task.audience} />}
      <TextField
        wraps
        control={control}
        name="title"
        label={t('composer.title')}
        autoFocus={!defaultValues.title}
      />
      <TextField control={control} name="description" label={t('composer.description')} multiline />
      {!isSent && <RecipientsField control={control} name="audience" />}
      <AlsoSendFields others={others} />
      {!isSent && <CompletionField control={control} />}
      {timing !== 'repeat' && <DeadlineFields form={form} isSent={isSent} />}
      {drawsRest && (
        <>
          {!isSent && <ChecklistField control={control} name="checklist" label={t('checklist')} />}
          {!isSent && <FormPicker control={control} name="formId" />}
          <AttachmentsField control={control} name="attachments" />
          {!isSent && <ScheduleFields control={control} />}
          <TranslationFields form={form} />
          <FollowUpFields control={control} coOwners={coOwners} authorId={task?.authorId} />
        </>
      )}
    </ComposerScreen>
  );
}

function FromTask({ id, isCopy }) {
  const user = useUser();
  return (
    <QueryScreen query={useTaskToEdit(id)}>
      {(task) => (
        <Composer
          task={isCopy ? undefined : task}
          coOwners={task.coOwners}
          defaultValues={isCopy ? copiedValues(task, user.id) : valuesOf(task)}
        />
      )}
    </QueryScreen>
  );
}

export default function TaskComposerScreen({ route }) {
  const { id, copyOf, formId = null } = route.params ?? {};
  const language = useReaderLanguage();
  if (id || copyOf) return <FromTask id={id ?? copyOf} isCopy={!id} />;
  return (
    <Composer defaultValues={{ ...blankValues(language), formId }} keptAs={formId ? undefined : 'task/new'} />
  );
}
