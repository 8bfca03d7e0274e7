import { useLazyCode } from '@/hooks/useLazyCode';
import { QueryFallback } from '../query/QueryFallback';
import { Screen } from './Screen';

/** A screen outside the routes whose code is fetched when it is first shown: the export `name` of what `load` imports. */
export const lazyScreen = (load, name) =>
  function LazyScreen(props) {
    const code = useLazyCode(load);
    const Component = code.data?.[name];
    if (Component) return <Component {...props} />;
    return <Screen scroll>{code.error && <QueryFallback query={code} />}</Screen>;
  };
