import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMembership } from '@/hooks/useSession';
import { Button } from '../Button';
import { OfflineBanner } from '../OfflineBanner';
import { DetailScreen } from './DetailScreen';

/**
 * A screen for writing something. It names the organization, pins the `submit` and `secondary` buttons under an
 * optional `notice`, says when the device is offline, and asks before `dirty` input is lost.
 */
export function ComposerScreen({ dirty, submit, secondary, notice, offlineMessage, ...props }) {
  const { t } = useTranslation();
  const { orgName } = useMembership();
  useDiscardGuard(Boolean(dirty));
  const footer = (
    <>
      <OfflineBanner message={offlineMessage} />
      {notice}
      <View className="flex-row flex-wrap gap-2">
        {secondary && <Button variant="secondary" size="large" className="max-w-full grow" {...secondary} />}
        <Button size="large" className="max-w-full grow-[2]" {...submit} />
      </View>
    </>
  );
  return <DetailScreen subtitle={t('postingIn', { name: orgName })} footer={footer} {...props} />;
}
