import { randomInt } from 'node:crypto';
import { MINUTE, nextAlarm, SECOND, type Weekly } from '@mitaine/contract';
import { watchClock } from '../watches/watch-clock';

const TIME_TO_ANSWER_MS = 45 * SECOND;

/** An arrival's next occurrence, in two steps: ask the watch for a fix, then judge. */
export interface Turn {
  /** Both times are null while the arrival is off. */
  dueAt: Date | null;
  /** When the next step is taken. */
  wakeAt: Date | null;
  asked: boolean;
}

export function nextTurn(arrival: Weekly, timeZone: string, after: Date): Turn {
  const clock = watchClock(timeZone, after);
  const next = nextAlarm([arrival], clock, after.getTime());
  if (!next) return { dueAt: null, wakeAt: null, asked: false };
  // Spread over a minute, so that a whole city's watches do not answer at once.
  const askAt = next.at - randomInt(MINUTE, 2 * MINUTE);
  return { dueAt: new Date(next.at), wakeAt: new Date(askAt), asked: false };
}

/** A watch that is asked late, as after an outage, still gets time to answer. */
export const onceAsked = (dueAt: Date, now: Date): Turn => ({
  dueAt,
  wakeAt: new Date(
    Math.max(dueAt.getTime(), now.getTime() + TIME_TO_ANSWER_MS),
  ),
  asked: true,
});
