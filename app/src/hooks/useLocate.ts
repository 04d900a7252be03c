import { MINUTE, type Command, type Position } from '@mitaine/contract';
import { useEffect, useState } from 'react';
import { TIMING } from '../config/timing';
import * as api from '../services/api/watches';
import { useCommandOutcome } from './useCommandOutcome';
import { useOnlineWrite } from './useOnlineWrite';
import { useLastPosition, type Child } from './useWatches';

export type LocateState =
  'idle' | 'sending' | 'waiting' | 'answered' | 'unanswered' | 'failed';

/** How far a watch's clock may lag, for its fix to count as taken on request. */
const WATCH_CLOCK_LAG_MS = MINUTE;

function answers(command: Command, position: Position | null) {
  const askedAt = Date.parse(command.createdAt);
  return (
    !!position &&
    Date.parse(position.receivedAt) >= askedAt &&
    Date.parse(position.recordedAt) >= askedAt - WATCH_CLOCK_LAG_MS
  );
}

/** Refresh, and what became of it. Only a new fix is an answer: an ack or a backlog is not. */
export function useLocate(child: Child) {
  const lastPosition = useLastPosition(child);
  const request = useOnlineWrite(api.locateWatch);
  const outcome = request.data ?? request.error;
  const acknowledged = useCommandOutcome(request.data?.id);

  const [expired, setExpired] = useState<typeof outcome>(null);
  useEffect(() => {
    if (!outcome) return;
    const timer = setTimeout(() => setExpired(outcome), TIMING.locateWithinMs);
    return () => clearTimeout(timer);
  }, [outcome]);

  function currentState(): LocateState {
    if (request.variables?.id !== child.id) return 'idle';
    if (!outcome) return 'sending';
    const isOld = expired === outcome;
    if (!request.data) return isOld ? 'idle' : 'failed';
    if (answers(request.data, lastPosition)) return isOld ? 'idle' : 'answered';
    return isOld || acknowledged?.state === 'failed' ? 'unanswered' : 'waiting';
  }

  const state = currentState();
  return {
    state,
    failure: state === 'failed' ? request.error?.code : undefined,
    locate: () => request.mutate(child),
  };
}
