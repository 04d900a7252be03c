import type { Generated } from 'kysely';

export interface AuthTables {
  signIns: {
    id: Generated<string>;
    userId: string;
    phoneName: string | null;
    createdAt: Date;
    renewedAt: Date;
  };
  resetCodes: { userId: string; codeHash: Buffer; expiresAt: Date };
}
