import { lazyScreen } from '@/components/screen/lazyScreen';

// These bring the form libraries, which a signed-in member's first screen does without.
export const loadAuthStack = () => import('./AuthStack');
const loadAccountLinkScreen = () => import('@/screens/auth/AccountLinkScreen');

export const AuthStack = lazyScreen(loadAuthStack, 'AuthStack');

export const AccountLinkScreen = lazyScreen(loadAccountLinkScreen, 'AccountLinkScreen');
