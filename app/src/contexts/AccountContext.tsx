import type { Me } from '@mitaine/contract';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { showLanguage } from '../services/language';
import type { Shown } from '../services/outbox/effects';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

interface Account {
  me: Shown<Me>;
  signOut: () => Promise<void>;
}

const [AccountContext, useAccount] = requiredContext<Account>('Account');
export { useAccount };

export function AccountProvider({
  me,
  children,
}: PropsWithChildren<Pick<Account, 'me'>>) {
  const { signOut } = useServices();
  const account = useMemo(() => ({ me, signOut }), [me, signOut]);

  useEffect(() => showLanguage(me.language), [me.language]);

  return <AccountContext value={account}>{children}</AccountContext>;
}
