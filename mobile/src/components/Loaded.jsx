import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Shows `children(data)` for a `useRemote` query, or else its error with Retry, or its `skeleton`. */
export function Loaded({ query, skeleton, children }) {
  if (query.currentData) return children(query.currentData);
  if (query.isError) return <ErrorState problem={query.error} onRetry={query.refetch} />;
  return skeleton ?? <Skeleton />;
}
