import type { IsoTime } from './time';

export const ROLES = ['admin', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const RELATIONS = [
  'parent',
  'grandparent',
  'caregiver',
  'other',
] as const;
export type Relation = (typeof RELATIONS)[number];

/** What an admin grants to one person. */
export interface Access {
  role: Role;
  relation: Relation;
  canSeeLocation: boolean;
  isEmergencyContact: boolean;
  /** When it ends by itself, if it does. */
  accessUntil: IsoTime | null;
}

export interface Membership extends Access {
  familyId: string;
  familyName: string;
  userId: string;
  status: 'invited' | 'active';
}
