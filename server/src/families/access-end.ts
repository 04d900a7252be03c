import type { IsoTime, MemberChangesDto } from '@mitaine/contract';
import { Refusal } from '../http/refusal';
import type { StoredAccess } from './member';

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

/** A membership or an invitation as these changes leave it. */
export const withAccess = <Row extends StoredAccess>(
  row: Row,
  { accessUntil, ...changes }: MemberChangesDto,
  now: Date,
): Row => ({
  ...row,
  ...changes,
  accessUntil:
    accessUntil === undefined ? row.accessUntil : accessEnd(accessUntil, now),
});
