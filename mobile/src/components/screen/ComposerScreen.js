import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitContext } from '@/context/SubmitContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMembership } from '@/hooks/useSession';
import { Button } from '../Button';
import { OfflineBanner } from '../OfflineBanner';
import { DetailScreen } from './DetailScreen';

const BUTTON = 'max-w-full wide:min-w-40 wide:grow-0';

/**
 * A screen for writing something. It names the organization, pins the `submit` and `secondary` buttons under an
 * optional `notice`, says when the device is offline, and asks before `dirty` input is lost.
 * `submitOnEnter` is for plain forms, and not for those that send something to an audience.
 */
export function ComposerScreen({
  dirty,
  submit,
  secondary,
  notice,
  offlineMessage,
  submitOnEnter,
  ...props
}) {
  const { t } = useTranslation();
  const { orgName } = useMembership();
  useDiscardGuard(Boolean(dirty));
  const footer = (
    <>
      <OfflineBanner message={offlineMessage} />
      {notice}
      <View className="flex-row flex-wrap justify-end gap-2">
        {secondary && <Button variant="secondary" size="large" className={`${BUTTON} grow`} {...secondary} />}
        <Button size="large" className={`${BUTTON} grow-[2]`} {...submit} />
      </View>
    </>
  );
  const isReady = submitOnEnter && !submit.busy && !submit.disabled;
  return (
    <SubmitContext value={isReady ? () => submit.onPress() : undefined}>
      <DetailScreen subtitle={t('postingIn', { name: orgName })} footer={footer} {...props} />
    </SubmitContext>
  );
}
