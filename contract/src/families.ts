export const ROLES = ['admin', 'member'] as const;
export type Role = (typeof ROLES)[number];

export const RELATIONS = [
  'parent',
  'grandparent',
  'caregiver',
  'other',
] as const;
export type Relation = (typeof RELATIONS)[number];

export interface Membership {
  familyId: string;
  familyName: string;
  userId: string;
  role: Role;
  relation: Relation;
  canSeeLocation: boolean;
  isEmergencyContact: boolean;
  status: 'invited' | 'active';
}
