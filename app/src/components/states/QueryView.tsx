import type { ReactNode } from 'react';
import { failureCode } from '../../services/api/failure';
import { ErrorView } from './ErrorView';
import { LoadingView } from './LoadingView';

interface Attempt {
  error: Error | null;
  refetch: () => unknown;
}

/** Stands for data that has not come: it is on its way, or this is why not. */
export function PendingView({ error, refetch }: Attempt) {
  if (!error) return <LoadingView />;
  return <ErrorView code={failureCode(error)} onRetry={refetch} />;
}

interface Props<Data> {
  query: Attempt & { data: Data | undefined };
  /** Shown in place of an empty list. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even old, whenever there is some; otherwise, why there is none. */
export function QueryView<Data>({ query, empty, children }: Props<Data>) {
  const { data, error, refetch } = query;
  if (data === undefined)
    return <PendingView error={error} refetch={refetch} />;
  return empty && Array.isArray(data) && data.length === 0
    ? empty
    : children(data);
}
