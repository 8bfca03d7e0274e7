import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';

import { useGroupLinks } from '@/api/partners';

import { Banner } from '../Banner';

/** Tells an admin that a change to this group reaches into other organizations. */
export function LinkedGroupNotice({ groupId }) {
  const { t } = useTranslation('partners');
  const links = useGroupLinks(groupId).items.filter(({ status }) => status === 'active');
  if (!links.length) return null;
  const names = [...new Set(links.map(({ otherOrgName }) => otherOrgName))];
  return <Banner tone="warning" icon={Link2} message={t(`linkedGroup.${links[0].side}`, { names })} />;
}
