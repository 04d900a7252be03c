import type { IsoTime } from '@mitaine/contract';

// `toISOString` costs more than all the checks of a fix together, so these call it rarely.

const AS_STORED = /^.{10}T(?!24).{8}\.\d{3}Z$/;

/** A valid time in the one spelling that sorts as text. */
export const inUtc = (time: string): IsoTime =>
  AS_STORED.test(time) ? time : new Date(time).toISOString();

let latest = { ms: NaN, text: '' };

export function isoTimeOf(time: Date): IsoTime {
  const ms = time.getTime();
  if (ms !== latest.ms) latest = { ms, text: time.toISOString() };
  return latest.text;
}
