import { SECOND, type Fix } from '@mitaine/contract';
import moment from 'moment-timezone';
import type { TracePoint } from './read-trace';

const MORNING_HOUR = 7;

export const lengthMs = (trace: TracePoint[]) =>
  (trace.at(-1)?.t ?? 0) * SECOND;

export const stamped = (
  { lat, lng, accuracyM, source }: TracePoint,
  atMs: number,
): Fix => ({
  lat,
  lng,
  accuracyM,
  source,
  recordedAt: new Date(atMs).toISOString(),
});

/** Lays a recording on a local date with its true spacing: from 07:00, or earlier so as to end that day. */
export function onDate(
  trace: TracePoint[],
  date: string,
  timeZone: string,
): Fix[] {
  const day = moment.tz(date, timeZone);
  const morningMs = day.clone().hour(MORNING_HOUR).valueOf();
  const latestMs = day.clone().endOf('day').valueOf() - lengthMs(trace);
  const startMs = Math.max(day.valueOf(), Math.min(morningMs, latestMs));
  return trace.map(point => stamped(point, startMs + point.t * SECOND));
}
