import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { failureCode } from '../../services/api/failure';
import { ErrorView } from './ErrorView';
import { LoadingView } from './LoadingView';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
    refetch: () => unknown;
  };
  /** Shown in place of an empty list. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even old, whenever there is some; otherwise, why there is none. */
export function QueryView<Data>({ query, empty, children }: Props<Data>) {
  const { data, error, isPaused, refetch } = query;
  if (data !== undefined) {
    return empty && Array.isArray(data) && data.length === 0
      ? empty
      : children(data);
  }
  if (!error && !isPaused) return <LoadingView />;
  return (
    <ErrorView
      code={isPaused ? 'offline' : failureCode(error)}
      onRetry={refetch}
    />
  );
}
