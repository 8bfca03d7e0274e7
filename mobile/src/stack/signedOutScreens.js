import { QueryFallback } from '@/components/query/QueryFallback';
import { Screen } from '@/components/screen/Screen';
import { useLazyCode } from '@/hooks/useLazyCode';

// These bring the form libraries, which a signed-in member's first screen does without.
export const loadAuthStack = () => import('./AuthStack');
const loadAccountLinkScreen = () => import('@/screens/auth/AccountLinkScreen');

const lazyScreen = (load, name) =>
  function LazyScreen(props) {
    const code = useLazyCode(load);
    const Component = code.data?.[name];
    if (Component) return <Component {...props} />;
    return <Screen scroll>{code.error && <QueryFallback query={code} />}</Screen>;
  };

export const AuthStack = lazyScreen(loadAuthStack, 'AuthStack');

export const AccountLinkScreen = lazyScreen(loadAccountLinkScreen, 'AccountLinkScreen');
