import {
  FixDto,
  HOUR,
  instant,
  LIMITS,
  parseDto,
  type Fix,
} from '@mitaine/contract';
import { sha256 } from '../crypto/digests';
import { implausibility } from '../tracking/plausibility';
import type { Frame } from '../watch-link/frame';

interface Press {
  occurredAt: Date;
  position?: Fix;
  lastKnown: boolean;
  onceKey?: string;
}

function timeOf(pressedAt: unknown, now: Date): Date {
  if (typeof pressedAt !== 'string' || instant.check(pressedAt)) return now;
  const ageMs = now.getTime() - Date.parse(pressedAt);
  const isPossible = ageMs >= -LIMITS.fixAheadMs && ageMs <= LIMITS.historyMs;
  return isPossible ? new Date(pressedAt) : now;
}

/** With no time to tell them apart, a reused id hides a new SOS for the hour at most. */
function keyOf({ id, fields: { pressedAt } }: Frame, now: Date) {
  if (!id) return undefined;
  const time = ['string', 'number'].includes(typeof pressedAt)
    ? pressedAt
    : { hour: Math.floor(now.getTime() / HOUR) };
  return sha256(JSON.stringify([id, time])).toString('base64');
}

/** Makes the best of an `sos` frame, whatever it holds. It never throws. */
export function readPress(frame: Frame, lastFix: Fix | null, now: Date): Press {
  const own = parseDto(FixDto, frame.fields.position, {
    ignoreUnknown: true,
  }).value;
  const position = [own, lastFix ?? undefined].find(
    fix => fix && !implausibility(fix, now.getTime()),
  );
  return {
    occurredAt: timeOf(frame.fields.pressedAt, now),
    position,
    lastKnown: !!position && position !== own,
    onceKey: keyOf(frame, now),
  };
}
