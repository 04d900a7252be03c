import type { IsoTime } from '@mitaine/contract';
import { Refusal } from '../http/refusal';

/** The end of an access as it is stored. It must still be to come. */
export function accessEnd(
  until: IsoTime | null | undefined,
  now: Date,
): Date | null {
  if (!until) return null;
  const end = new Date(until);
  if (end > now) return end;
  throw new Refusal('invalid_input', { accessUntil: 'in_the_past' });
}
