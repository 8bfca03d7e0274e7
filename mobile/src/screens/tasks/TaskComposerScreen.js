import Send from 'lucide-react-native/icons/send';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { taskChangesSchema } from '#domain/schemas/tasks.js';
import { wasSent } from '#domain/tasks.js';

import { useUploading } from '@/api/files';
import { useSaveTask, useTaskToEdit } from '@/api/tasks';
import { ReadersNotice } from '@/components/audience/ReadersNotice';
import { Banner } from '@/components/Banner';
import { AlsoSendFields } from '@/components/copies/AlsoSendFields';
import { AttachmentsField } from '@/components/files/AttachmentsField';
import { FormPicker } from '@/components/forms/FormPicker';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { QueryScreen } from '@/components/screen/QueryScreen';
import { ChecklistField } from '@/components/tasks/ChecklistField';
import { DeadlineFields } from '@/components/tasks/DeadlineFields';
import { FollowUpFields } from '@/components/tasks/FollowUpFields';
import { CompletionField, RecipientsField } from '@/components/tasks/RecipientFields';
import { ScheduleFields } from '@/components/tasks/ScheduleFields';
import { blankValues, copiedValues, sendableSchema, toInput, valuesOf } from '@/components/tasks/taskValues';
import { TranslationFields } from '@/components/tasks/TranslationFields';
import { WordingFields } from '@/components/tasks/WordingFields';
import { useAlsoSend } from '@/hooks/useAlsoSend';
import { useFinish } from '@/hooks/useDiscardGuard';
import { useMembership, useUser } from '@/hooks/useSession';
import { errorMessage, schemaResolver, showFieldErrors } from '@/i18n/validation';
import { haptics } from '@/platform/haptics';
import { showToast } from '@/utils/toast';

const resolveDraft = schemaResolver(taskChangesSchema, toInput);
const resolveSendable = schemaResolver(sendableSchema, toInput);
const resolver = (values) => (values.status === 'draft' ? resolveDraft : resolveSendable)(values);

/** What may still change once a task has gone out. */
const withoutFixedParts = ({ checklist, formId, audience, completion, sendAt, repeat, ...free }) => free;

/** `task` is the one being edited, if any. */
function Composer({ task, coOwners, defaultValues }) {
  const { t } = useTranslation('tasks');
  const form = useForm({ defaultValues, resolver });
  const { control, formState } = form;
  const [timing, status] = useWatch({ control, name: ['timing', 'status'] });
  const save = useSaveTask();
  const uploading = useUploading();
  const finish = useFinish();
  const isSent = Boolean(task) && wasSent(task);
  const isPlanned = Boolean(task) && task.status !== 'draft';
  const others = useAlsoSend('task', task?.id, !isPlanned);

  async function onSuccess(saved) {
    if (saved.status === 'draft') others.keepFor(saved.id);
    else if (await others.send(saved)) return finish('Copies', { id: saved.id });
    const wentOut = wasSent(saved) && !isSent;
    haptics.success();
    showToast({ tone: 'success', message: t(wentOut ? 'composer.sent' : 'common:saved') });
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
      <WordingFields control={control} autoFocus={!defaultValues.title} />
      {!isSent && <RecipientsField control={control} name="audience" />}
      <AlsoSendFields others={others} />
      {!isSent && <CompletionField control={control} />}
      {timing !== 'repeat' && <DeadlineFields form={form} />}
      {!isSent && <ChecklistField control={control} name="checklist" label={t('checklist')} />}
      {!isSent && <FormPicker control={control} name="formId" />}
      <AttachmentsField control={control} name="attachments" />
      {!isSent && <ScheduleFields control={control} />}
      <TranslationFields control={control} />
      <FollowUpFields control={control} coOwners={coOwners} authorId={task?.authorId} />
    </ComposerScreen>
  );
}

function FromTask({ id, isCopy }) {
  return (
    <QueryScreen query={useTaskToEdit(id)}>
      {(task) => (
        <Composer
          task={isCopy ? undefined : task}
          coOwners={task.coOwners}
          defaultValues={isCopy ? copiedValues(task) : valuesOf(task)}
        />
      )}
    </QueryScreen>
  );
}

export default function TaskComposerScreen({ route }) {
  const { id, copyOf, formId = null } = route.params ?? {};
  const { defaultLanguage } = useMembership();
  const language = useUser().language ?? defaultLanguage;
  if (id || copyOf) return <FromTask id={id ?? copyOf} isCopy={!id} />;
  return <Composer defaultValues={{ ...blankValues(language), formId }} />;
}
