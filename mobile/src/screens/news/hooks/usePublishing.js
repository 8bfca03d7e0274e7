import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showFailure } from '@/api/failures';
import { useDeleteDraft } from '@/api/news';
import { useAlsoSend } from '@/hooks/useAlsoSend';
import { useFinish } from '@/hooks/useDiscardGuard';
import { useDraft } from '@/hooks/useDraft';
import { showFieldErrors } from '@/i18n/validation';
import { haptics } from '@/platform/haptics';
import { confirm } from '@/utils/confirm';
import { showToast } from '@/utils/toast';
import { draftKeyOf } from './useAutosave';

/** The ways out of the composer: publishing, going on to a translation, and deleting the draft. */
export function usePublishing(article, form, saver) {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const finish = useFinish();
  const { id, status, values: stored } = saver.base;
  const publishAt = useWatch({ control: form.control, name: 'publishAt' });
  const [material, setMaterial] = useState(false);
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

  async function remove() {
    const question = {
      title: t('action.deleteQuestion'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    form.reset(stored);
    others.forget();
    deleteDraft.mutate(undefined, { onSuccess: () => finish() });
  }

  return { isOut, intent, others, material, setMaterial, submit, translate, remove };
}
