import { hasContent, QueryFallback } from './QueryFallback';

/** Calls `children` with a query's data, once there is any. */
export function QueryView({ query, shimmerCount = 2, children }) {
  return hasContent(query) ? (
    children(query.data)
  ) : (
    <QueryFallback query={query} shimmerCount={shimmerCount} />
  );
}
