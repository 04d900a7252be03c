import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useStore } from '../hooks/useStore';
import type { Child } from '../hooks/useWatches';
import type { Call } from '../services/calls/call';
import { Switchboard } from '../services/calls/switchboard';
import { firstView, type CallView } from '../services/calls/view';
import { Store } from '../services/store';
import { useChosenChild } from './ChosenChildContext';
import { useDevice } from './DeviceContext';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const [CallContext, useSwitchboard] = requiredContext<Switchboard>('Call');
export { useSwitchboard };

export function CallProvider({ children }: PropsWithChildren) {
  const { socket } = useSession();
  const { http } = useServices();
  const { calls } = useDevice();
  const switchboard = useMemo(
    () => new Switchboard(socket, http, calls),
    [socket, http, calls],
  );
  useEffect(() => switchboard.open(), [switchboard]);
  return <CallContext value={switchboard}>{children}</CallContext>;
}

export interface ShownCall {
  call: Call;
  view: CallView;
  /** Missing until the watches have loaded, and once the user has lost this one. */
  child?: Child;
}

const NO_CALL = new Store(firstView('over', 'voice'));

/** The call that is under way, or whose outcome has yet to be read. */
export function useShownCall(): ShownCall | null {
  const call = useStore(useSwitchboard().current);
  const view = useStore(call?.view ?? NO_CALL);
  const { watches } = useChosenChild();
  if (!call || (view.stage === 'over' && !view.outcome)) return null;
  return { call, view, child: watches.find(({ id }) => id === call.watchId) };
}
