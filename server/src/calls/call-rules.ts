import { LIMITS, type CallEnding, type HangUpDto } from '@mitaine/contract';
import type { CallRow } from './calls.tables';

export type Party =
  | { side: 'user'; userId: string; signInId: string }
  | { side: 'watch'; watchId: string; signInId?: undefined };

/** Once one of a member's phones has the call, their other phones are strangers to it. */
export function isParty(call: CallRow, party: Party): boolean {
  if (party.side === 'watch') return call.watchId === party.watchId;
  return (
    call.userId === party.userId &&
    (call.signInId ?? party.signInId) === party.signInId
  );
}

export function endingOfHangUp(
  call: CallRow,
  { side }: Party,
  { ending }: HangUpDto,
): CallEnding {
  if (call.state === 'active') return ending ?? 'hung_up';
  if (side === call.initiator) return 'cancelled';
  return ending ? 'no_answer' : 'declined';
}

export const hasLostAParty = (call: CallRow, now: Date) =>
  [call.userHeardAt, call.watchHeardAt].some(
    heardAt =>
      !heardAt || now.getTime() - heardAt.getTime() >= LIMITS.callSilenceMs,
  );
