import { useSelector } from 'react-redux';

import { lazyScreen } from '@/components/screen/lazyScreen';
import { useBackButton } from '@/platform/backButton';

import { InviteScreen } from './InviteScreen';
import { MagicLinkScreen } from './MagicLinkScreen';
import { OtherServerScreen } from './OtherServerScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

const SCREENS = {
  // It is opened once on a server, and brings the list library.
  setup: lazyScreen(() => import('./SetupScreen'), 'SetupScreen'),
  invite: InviteScreen,
  'magic-link': MagicLinkScreen,
  'reset-password': ResetPasswordScreen,
};

/** What a mailed link opens, whether or not someone is signed in. */
export function AccountLinkScreen({ link, onClose }) {
  const serverUrl = useSelector((state) => state.session.serverUrl);
  useBackButton(onClose);
  if (link.serverUrl !== serverUrl) {
    return <OtherServerScreen link={link} presentServerUrl={serverUrl} onClose={onClose} />;
  }
  const LinkScreen = SCREENS[link.kind];
  return <LinkScreen key={link.token} link={link} onClose={onClose} />;
}
