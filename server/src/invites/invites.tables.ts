import type { Language } from '@mitaine/contract';
import type { Generated } from 'kysely';
import type { StoredAccess } from '../families/member';

export interface InviteTables {
  invites: StoredAccess & {
    id: Generated<string>;
    familyId: string;
    /** Null once it is used. */
    invitedBy: string | null;
    acceptedBy: string | null;
    tokenHash: Buffer;
    email: string;
    language: Language;
    expiresAt: Date;
    acceptedAt: Date | null;
  };
}
