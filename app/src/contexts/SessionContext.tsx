import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import type { Session } from '../services/session';
import { requiredContext } from './requiredContext';

const [SessionContext, useSession] = requiredContext<Session>('Session');
export { useSession };

export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: Session }>) {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.cache.client}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
