import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUploading } from '@/api/files';
import { ActionMenu } from '@/components/ActionMenu';
import { RecipientsField } from '@/components/audience/RecipientsField';
import { Banner } from '@/components/Banner';
import { AlsoSendFields } from '@/components/copies/AlsoSendFields';
import { SwitchField } from '@/components/fields/SwitchField';
import { PeopleField } from '@/components/people/PeopleField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useUser } from '@/hooks/useSession';
import { personName } from '@/i18n/people';
import { ContentFields, PublishingFields } from './components/ArticleFields';
import { ConflictSheet } from './components/ConflictSheet';
import { CoveragePanel } from './components/CoveragePanel';
import { EditableArticle } from './components/EditableArticle';
import { useArticleForm } from './hooks/useArticleForm';
import { useAutosave } from './hooks/useAutosave';
import { usePublishing } from './hooks/usePublishing';

/** On its own, so that typing draws nothing but this line and the field again. */
function SaveState({ form, saver }) {
  const { t } = useTranslation('news');
  const state = useAutosave(form, saver);
  return (
    state !== 'untouched' && (
      <Text variant="caption" className="text-center">
        {t(`autosave.${state}`)}
      </Text>
    )
  );
}

function Composer({ article }) {
  const { t } = useTranslation('news');
  const { form, saver, restored } = useArticleForm(article);
  const { control } = form;
  const { id, values: stored } = saver.base;
  const { isOut, intent, others, material, setMaterial, submit, translate, remove } = usePublishing(
    article,
    form,
    saver,
  );
  const requiresAck = useWatch({ control, name: 'requiresAck' });
  const [showRestored, setShowRestored] = useState(restored);
  const [conflictSeen, setConflictSeen] = useState(null);
  const userId = useUser().id;

  function discardRestored() {
    form.reset(stored);
    setShowRestored(false);
  }

  const { conflict } = saver;
  return (
    <ComposerScreen
      title={t(article ? 'editArticle' : 'newArticle')}
      {...others.header}
      actions={
        <ActionMenu
          actions={[
            id && !isOut && { label: t('action.delete'), icon: Trash, destructive: true, onPress: remove },
          ]}
        />
      }
      notice={
        <>
          {isOut && requiresAck && (
            <SwitchField
              label={t('field.material')}
              hint={t('field.materialHint')}
              value={material}
              onChange={setMaterial}
            />
          )}
          {others.hasProblem && <Banner tone="danger" message={t('tasks:composer.check')} />}
          <SaveState form={form} saver={saver} />
        </>
      }
      submit={{
        label: (intent === 'publish' && others.sendLabel) || t(`submit.${intent}`),
        icon: isOut ? undefined : Send,
        busy: form.formState.isSubmitting,
        disabled: useUploading(),
        onPress: submit,
      }}
    >
      {showRestored && (
        <Banner
          message={t('offline:restored')}
          action={{ label: t('common:discard.confirm'), onPress: discardRestored }}
        />
      )}
      <ContentFields control={control} images={article?.images} />
      <RecipientsField control={control} name="audience" />
      <AlsoSendFields others={others} />
      <Section title={t('languages.title')}>
        {id ? (
          <CoveragePanel id={id} onTranslate={translate} />
        ) : (
          <Text variant="secondary">{t('languages.afterTitle')}</Text>
        )}
      </Section>
      <PublishingFields control={control} schedulable={!isOut} />
      <PeopleField
        control={control}
        name="coOwnerIds"
        label={t('field.coOwners')}
        hint={t('field.coOwnersHint')}
        managersOnly
        excludeIds={[article?.authorId ?? userId]}
      />
      {conflict && conflict !== conflictSeen && (
        <ConflictSheet
          subtitle={t('conflict.savedBy', { name: personName(conflict.editor) })}
          text={conflict.original}
          language={conflict.language}
          images={conflict.images}
          onResolve={saver.resolveConflict}
          onClose={() => setConflictSeen(conflict)}
        />
      )}
    </ComposerScreen>
  );
}

export default function ArticleComposerScreen({ route }) {
  const id = route.params?.id;
  if (!id) return <Composer />;
  return <EditableArticle id={id}>{(article) => <Composer article={article} />}</EditableArticle>;
}
