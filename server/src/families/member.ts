import { may, type Right, type Standing } from '@mitaine/contract';
import { Refusal } from '../http/refusal';

/** A user's place in one family: all that rights are decided from. */
export interface Member extends Standing {
  familyId: string;
  userId: string;
}

/** A stranger learns nothing, not even that the family exists. */
export function demand(
  member: Member | null | undefined,
  right: Right,
): Member {
  if (!member) throw new Refusal('not_found');
  if (!may(member, right)) throw new Refusal('forbidden');
  return member;
}
