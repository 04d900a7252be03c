import type { LoadStatus } from '../../hooks/loadStatus';
import { useConnection } from '../../hooks/useConnection';
import { ErrorView } from './ErrorView';
import { LoadingView } from './LoadingView';

interface Props {
  status: LoadStatus;
  onRetry: () => void;
}

/** Stands for a list that is loading or has failed, and is nothing once it is ready. */
export function UnreadyView({ status, onRetry }: Props) {
  const connection = useConnection();
  if (status === 'ready') return null;
  if (status === 'loading') return <LoadingView />;
  return (
    <ErrorView
      code={connection === 'online' ? 'server_error' : 'offline'}
      onRetry={onRetry}
    />
  );
}
