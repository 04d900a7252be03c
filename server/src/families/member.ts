import { may, type Access, type Right, type Standing } from '@mitaine/contract';
import { Refusal } from '../http/refusal';

/** A user's place in one family: all that rights are decided from. */
export interface Member extends Standing {
  familyId: string;
  userId: string;
}

export type StoredAccess = Omit<Access, 'accessUntil'> & {
  accessUntil: Date | null;
};

/** An admin's own flag is kept as it was granted, for the day they are no longer admin. */
export const accessOf = (stored: StoredAccess): Access => ({
  role: stored.role,
  relation: stored.relation,
  canSeeLocation: may(stored, 'seeLocation'),
  isEmergencyContact: stored.isEmergencyContact,
  accessUntil: stored.accessUntil?.toISOString() ?? null,
});

/** A stranger learns nothing, not even that the family exists. */
export function demand<Found extends Member>(
  member: Found | null | undefined,
  right: Right,
): Found {
  if (!member) throw new Refusal('not_found');
  if (!may(member, right)) throw new Refusal('forbidden');
  return member;
}
