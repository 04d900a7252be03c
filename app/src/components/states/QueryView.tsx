import type { ReactNode } from 'react';
import type { Attempt } from '../../hooks/loading';
import { PendingView } from './PendingView';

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
