import Eye from 'lucide-react-native/icons/eye';
import Languages from 'lucide-react-native/icons/languages';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { FORM_LIMITS } from '#domain/forms/fields.js';
import { LIMITS } from '#domain/limits.js';
import { AudienceField } from '@/components/audience/AudienceField';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { FilterChips } from '@/components/FilterChips';
import { formBuilt } from '@/components/forms/FormPicker';
import { IconButton } from '@/components/IconButton';
import { PeopleField } from '@/components/people/PeopleField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { useFinish } from '@/hooks/useDiscardGuard';
import { useKeptValues } from '@/hooks/useKeptValues';
import { haptics } from '@/platform/haptics';
import { showToast } from '@/utils/toast';
import { useBuilder } from '../hooks/useBuilder';
import { FieldList } from './FieldList';
import { Preview } from './Preview';
import { Translations } from './Translations';

const TABS = { build: Pencil, translations: Languages, preview: Eye };

/** Edits the `saved` form, or makes a new one from `initial`. With `pickerId`, it is built for a task's picker. */
export function Builder({ saved, initial = saved, keptAs, pickerId }) {
  const { t } = useTranslation('forms');
  const { form, tab, setTab, scrollRef, fieldList, saveAs, busy } = useBuilder(saved?.id, initial);
  const { control } = form;
  useKeptValues(form, keptAs);
  const finish = useFinish();
  const status = saved?.status ?? 'draft';
  const isPublished = status === 'published';

  const leaveWith = (message) => (result) => {
    haptics.success();
    showToast({ message: t(message, { version: result.version }), tone: 'success' });
    finish();
  };
  function attachTo({ id }) {
    if (!pickerId) return finish('TaskComposer', { formId: id });
    formBuilt.emit(pickerId, id);
    finish();
  }

  const attach = { label: t('actions.attach'), onPress: saveAs(isPublished ? status : 'draft', attachTo) };
  const keep = {
    label: t(saved ? 'common:save' : 'builder.saveDraft'),
    onPress: saveAs(status, leaveWith('common:saved')),
  };
  const publish = {
    label: t(isPublished ? 'builder.publishChanges' : 'builder.publish'),
    onPress: saveAs('published', leaveWith('builder.published')),
  };
  // The tabs scroll away with a long form, so the header leads to the preview and back.
  const otherTab = tab === 'preview' ? 'build' : 'preview';
  const tabs = Object.entries(TABS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`builder.tabs.${value}`),
  }));

  return (
    <ComposerScreen
      title={t(saved ? 'builder.editTitle' : 'new')}
      actions={
        <IconButton
          icon={TABS[otherTab]}
          label={t(`builder.tabs.${otherTab}`)}
          onPress={() => setTab(otherTab)}
        />
      }
      scrollRef={scrollRef}
      dirty={form.formState.isDirty}
      submit={{ ...(pickerId ? attach : publish), busy }}
      secondary={!pickerId && !isPublished && { ...keep, disabled: busy }}
    >
      <FilterChips label={t('title')} options={tabs} value={tab} onChange={setTab} />
      {tab === 'translations' && <Translations form={form} />}
      {tab === 'preview' && <Preview form={form} scrollRef={scrollRef} />}
      {tab === 'build' && (
        <>
          {(isPublished || saved?.inTasks) && <Banner message={t('builder.versionNotice')} />}
          <TextField
            wraps
            control={control}
            name="title"
            label={t('builder.title')}
            maxLength={LIMITS.title}
          />
          <TextField
            multiline
            control={control}
            name="description"
            label={t('builder.description')}
            maxLength={FORM_LIMITS.description}
            inputClassName="min-h-16 web:[field-sizing:content]"
          />
          <FieldList {...fieldList} />
          {!pickerId && (
            <>
              <AudienceField control={control} name="audience" hint={t('builder.audienceHint')} />
              <Button variant="secondary" icon={ListTodo} disabled={busy} {...attach} />
              <PeopleField
                managersOnly
                control={control}
                name="coOwnerIds"
                label={t('builder.coOwners')}
                hint={t('builder.coOwnersHint')}
              />
            </>
          )}
        </>
      )}
    </ComposerScreen>
  );
}
