import { LIMITS } from '@mitaine/contract';
import { useEffect } from 'react';
import { ringWatch, type WatchRef } from '../services/api/watches';
import { useCommandOutcome } from './useCommandOutcome';
import { useOnlineWrite } from './useOnlineWrite';

/** Ring, and what became of it. Only the watch's own ack says that it rings. */
export function useRing(watch: WatchRef) {
  const {
    mutate,
    reset,
    data: command,
    error,
    isPending,
  } = useOnlineWrite(ringWatch);
  const outcome = useCommandOutcome(command?.id);
  const state = (outcome ?? command)?.state;

  useEffect(() => {
    if (state !== 'synced') return;
    const timer = setTimeout(reset, LIMITS.findRingMs);
    return () => clearTimeout(timer);
  }, [state, reset]);

  return {
    state,
    sending: isPending,
    failure: error?.code,
    ring: () => mutate(watch),
  };
}
