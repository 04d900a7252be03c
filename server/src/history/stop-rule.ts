import { distanceM, type LatLng } from '@mitaine/contract';
import {
  centreOf,
  extendStop,
  isStop,
  runEndingWith,
  STOP_RADIUS_M,
  type Run,
  type TimedFix,
} from './run';

const JOIN_WITHIN_M = 150;

export interface StopSpan {
  arrivedMs: number;
  /** Null while the stop is open. */
  leftMs: number | null;
}

/** Its size does not grow with the length of a stop. */
export interface StopState {
  lastMs?: number;
  run?: Run;
  /** When the latest stop began. */
  arrivedMs?: number;
  /** The centre of that stop once its run has ended, until the child is seen to leave it. */
  joinable?: LatLng & { wasAway: boolean };
}

/** Takes the next usable fix in time order, and answers the stop that it opened or closed, if any. */
function advance(state: StopState, fix: TimedFix): StopSpan | undefined {
  const { run, lastMs = 0, arrivedMs = 0 } = state;
  state.lastMs = fix.atMs;

  if (run && isStop(run)) {
    state.run = extendStop(run, fix);
    if (state.run) return undefined;
    state.run = runEndingWith(fix);
    state.joinable = { ...centreOf(run), wasAway: false };
    noteDeparture(state, fix);
    return { arrivedMs, leftMs: lastMs };
  }

  noteDeparture(state, fix);
  state.run = runEndingWith(fix, run);
  if (!isStop(state.run)) return undefined;

  const { joinable } = state;
  const joins =
    joinable && distanceM(joinable, centreOf(state.run)) <= JOIN_WITHIN_M;
  state.arrivedMs = joins ? arrivedMs : state.run.fromMs;
  state.joinable = undefined;
  return { arrivedMs: state.arrivedMs, leftMs: null };
}

/** One fix far away may be noise. Two in a row mean that the child left. */
function noteDeparture(state: StopState, fix: TimedFix): void {
  const { joinable } = state;
  if (!joinable) return;
  const isAway = distanceM(joinable, fix) > STOP_RADIUS_M + fix.accuracyM;
  if (isAway && joinable.wasAway) state.joinable = undefined;
  joinable.wasAway = isAway;
}

/** Takes fixes in time order, and answers each stop that they touched, as it now stands. */
export function advanceThrough(
  state: StopState,
  fixes: TimedFix[],
): StopSpan[] {
  const spans: StopSpan[] = [];
  for (const fix of fixes) {
    const span = advance(state, fix);
    if (span?.arrivedMs === spans.at(-1)?.arrivedMs) spans.pop();
    if (span) spans.push(span);
  }
  return spans;
}
