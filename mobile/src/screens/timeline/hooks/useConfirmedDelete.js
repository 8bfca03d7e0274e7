import { useTranslation } from 'react-i18next';
import { useDeletePost } from '@/api/posts';
import { useUser } from '@/hooks/useSession';
import { personName } from '@/i18n/people';
import { confirm } from '@/utils/confirm';

/** Asks, and tells a manager that deleting someone else's post goes on record. */
export function useConfirmedDelete(onDeleted) {
  const { t } = useTranslation('timeline');
  const userId = useUser().id;
  const { mutate } = useDeletePost();
  return async ({ id, author }) => {
    const question = {
      title: t('deleteQuestion'),
      message: author.userId === userId ? t('deleteOwn') : t('deleteOthers', { name: personName(author) }),
      confirmLabel: t('common:delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    mutate(id);
    onDeleted?.();
  };
}
