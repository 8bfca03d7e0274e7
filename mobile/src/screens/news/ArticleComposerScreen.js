import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showFailure } from '@/api/failures';
import { useUploading } from '@/api/files';
import { useDeleteDraft } from '@/api/news';
import { ActionMenu } from '@/components/ActionMenu';
import { AudienceField } from '@/components/audience/AudienceField';
import { Banner } from '@/components/Banner';
import { AlsoSendFields } from '@/components/copies/AlsoSendFields';
import { SwitchField } from '@/components/fields/SwitchField';
import { PeopleField } from '@/components/people/PeopleField';
import { ComposerScreen } from '@/components/screen/ComposerScreen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useAlsoSend } from '@/hooks/useAlsoSend';
import { useFinish } from '@/hooks/useDiscardGuard';
import { useDraft } from '@/hooks/useDraft';
import { useUser } from '@/hooks/useSession';
import { personName } from '@/i18n/people';
import { showFieldErrors } from '@/i18n/validation';
import { haptics } from '@/platform/haptics';
import { confirm } from '@/utils/confirm';
import { showToast } from '@/utils/toast';
import { ContentFields, PublishingFields } from './components/ArticleFields';
import { ConflictSheet } from './components/ConflictSheet';
import { CoveragePanel } from './components/CoveragePanel';
import { EditableArticle } from './components/EditableArticle';
import { useArticleForm } from './hooks/useArticleForm';
import { draftKeyOf, useAutosave } from './hooks/useAutosave';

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

function Composer({ article, navigation }) {
  const { t } = useTranslation('news');
  const { form, saver, restored } = useArticleForm(article);
  const { control } = form;
  const { id, status, values: stored } = saver.base;
  const [publishAt, requiresAck] = useWatch({ control, name: ['publishAt', 'requiresAck'] });
  const [material, setMaterial] = useState(false);
  const [showRestored, setShowRestored] = useState(restored);
  const [conflictSeen, setConflictSeen] = useState(null);
  const userId = useUser().id;
  const finish = useFinish();
  const deleteDraft = useDeleteDraft(id);
  const local = useDraft(draftKeyOf(id));
  const isOut = status === 'published' || status === 'archived';
  const intent = isOut ? 'update' : publishAt ? 'schedule' : 'publish';
  const others = useAlsoSend('article', id, status === 'draft');
  const keepOthers = useEffectEvent(() => id && status === 'draft' && others.keepFor(id));
  useEffect(() => void keepOthers(), [id, others.audiences]);

  const attempt = (work) =>
    form.handleSubmit(() =>
      work().catch((error) => {
        showFieldErrors(form, error);
        if (error.code !== 'ARTICLE_EDIT_CONFLICT') showFailure(error);
      }),
    );

  const submit = attempt(async () => {
    if (!others.check()) return;
    const extra = {
      update: { material },
      schedule: { status: 'scheduled' },
      publish: { status: 'published' },
    };
    const saved = await saver.save(extra[intent]);
    local.clear();
    if (await others.send(saved)) return finish('Copies', { id: saved.id });
    haptics.success();
    showToast({ tone: 'success', message: t(`done.${intent}`) });
    if (article && article.status !== 'draft') finish();
    else finish('Article', { id: saved.id });
  });

  const translate = (language) =>
    attempt(async () => {
      if (status === 'draft') await saver.save();
      navigation.navigate('ArticleTranslation', { id, language });
    })();

  function discardRestored() {
    form.reset(stored);
    setShowRestored(false);
  }

  async function remove() {
    if (
      !(await confirm({
        title: t('action.deleteQuestion'),
        confirmLabel: t('common:delete'),
        destructive: true,
      }))
    )
      return;
    form.reset(stored);
    others.forget();
    deleteDraft.mutate(undefined, { onSuccess: () => finish() });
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
          message={t('autosave.restored')}
          action={{ label: t('common:discard.confirm'), onPress: discardRestored }}
        />
      )}
      <ContentFields control={control} images={article?.images} />
      <AudienceField control={control} name="audience" />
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

export default function ArticleComposerScreen({ route, navigation }) {
  const id = route.params?.id;
  if (!id) return <Composer navigation={navigation} />;
  return (
    <EditableArticle id={id}>
      {(article) => <Composer article={article} navigation={navigation} />}
    </EditableArticle>
  );
}
