import type { Relation, Role } from '@mitaine/contract';
import type { Generated } from 'kysely';

export interface FamilyTables {
  families: { id: Generated<string>; createdAt: Date };
  memberships: {
    familyId: string;
    userId: string;
    role: Role;
    relation: Relation;
    canSeeLocation: boolean;
    isEmergencyContact: boolean;
    joinedAt: Date;
    accessUntil: Date | null;
  };
}
