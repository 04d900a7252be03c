import {
  IsRestoringProvider,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useDeferredValue, type PropsWithChildren } from 'react';
import type { Session } from '../services/session';
import { requiredContext } from './requiredContext';

const [SessionContext, useSession] = requiredContext<Session>('Session');
export { useSession };

export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>) {
  // The first frame is drawn from the cache, before any request takes time.
  const isFirstFrame = useDeferredValue(false, true);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.cache.client}>
        <IsRestoringProvider value={isFirstFrame}>
          {children}
        </IsRestoringProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
