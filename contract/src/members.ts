import {
  RELATIONS,
  ROLES,
  type Access,
  type Membership,
  type Relation,
  type Role,
} from './families';
import { may, type Right, type Standing } from './rights';
import type { IsoTime } from './time';
import { Field, partialOf } from './validation/dto';
import { flag, instant, nullable, oneOf, optional } from './validation/rules';

export interface FamilyMember extends Omit<Membership, 'familyName'> {
  displayName: string;
  /** Null unless the reader is an admin, or this member. */
  email: string | null;
  joinedAt: IsoTime;
}

export class AccessDto implements Partial<Access> {
  @Field(oneOf(ROLES)) role!: Role;
  @Field(oneOf(RELATIONS)) relation!: Relation;
  @Field(optional(flag)) canSeeLocation?: boolean;
  @Field(optional(flag)) isEmergencyContact?: boolean;
  @Field(optional(nullable(instant))) accessUntil?: IsoTime | null;
}

export class MemberChangesDto extends partialOf(AccessDto) {}

type Tenure = Standing & { userId: string; accessUntil: IsoTime | Date | null };

export const holdsForGood = (member: Tenure, right: Right) =>
  may(member, right) && member.accessUntil === null;

/** Whether the family would, now or in time, have nobody with this right but for this member. */
export function isLastToHold(
  members: Tenure[],
  userId: string,
  right: Right,
): boolean {
  const holders = members.filter(member => holdsForGood(member, right));
  return holders.length === 1 && holders[0]?.userId === userId;
}
