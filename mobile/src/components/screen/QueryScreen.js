import { hasContent, QueryFallback } from '../query/QueryFallback';
import { DetailScreen } from './DetailScreen';

/** For a screen that cannot be drawn without its data: until then it is a header and the query's state. */
export function QueryScreen({ query, title, children }) {
  if (hasContent(query)) return children(query.data);
  return (
    <DetailScreen title={title}>
      <QueryFallback query={query} shimmerCount={2} />
    </DetailScreen>
  );
}
