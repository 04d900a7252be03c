import type { Language, NotificationChoices } from '@mitaine/contract';
import type { Generated } from 'kysely';

export interface UserTables {
  users: {
    id: Generated<string>;
    /** Always in lower case, as the contract cleans it. */
    email: string;
    emailConfirmed: Generated<boolean>;
    confirmationHash: Buffer | null;
    passwordHash: string;
    displayName: string;
    language: Language;
    notifications: Generated<Partial<NotificationChoices>>;
    createdAt: Date;
  };
}
