import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDownload } from '@/api/files';
import { useDeleteTranslation } from '@/api/news';
import { useFinish } from '@/hooks/useDiscardGuard';
import { confirm } from '@/utils/confirm';

/** The menu of the editor whose `form` holds an article's translation into `language`. */
export function useTranslationActions(article, language, form) {
  const { t } = useTranslation('news');
  const finish = useFinish();
  const download = useDownload();
  const removal = useDeleteTranslation(article.id, language);
  const xliff = {
    path: `/news/${article.id}/xliff`,
    params: { language },
    name: `${article.original.title}.${language}.xlf`,
  };

  async function copyOriginal() {
    const question = {
      title: t('translation.copyQuestion'),
      confirmLabel: t('translation.copy'),
      destructive: true,
    };
    if (!form.getValues('body') || (await confirm(question)))
      form.setValue('body', article.original.body, { shouldDirty: true });
  }

  async function remove() {
    const question = {
      title: t('translation.deleteQuestion'),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (await confirm(question)) removal.mutate(undefined, { onSuccess: () => finish() });
  }

  return [
    { label: t('translation.copy'), icon: Copy, onPress: copyOriginal },
    { label: t('translation.export'), icon: FileDown, onPress: () => download.mutate(xliff) },
    language in article.translations && {
      label: t('translation.delete'),
      icon: Trash,
      destructive: true,
      onPress: remove,
    },
  ];
}
