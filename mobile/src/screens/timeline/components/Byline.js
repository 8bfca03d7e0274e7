import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/PersonRow';
import { formatRelative } from '@/i18n/format';

/** Who wrote a post or comment, and when. One without a time is still on its way. */
export function Byline({ of: { author, createdAt, editedAt }, ...props }) {
  const { t } = useTranslation('timeline');
  // A device's clock may be behind the server's.
  const when = createdAt ? formatRelative(Math.min(new Date(createdAt), new Date())) : t('sending');
  return <PersonRow person={author} detail={editedAt ? t('edited', { when }) : when} {...props} />;
}
