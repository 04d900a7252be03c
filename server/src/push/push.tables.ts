import type { PhonePlatform } from '@mitaine/contract';

export interface PushTables {
  pushTokens: {
    token: string;
    userId: string;
    signInId: string;
    platform: PhonePlatform;
    allowed: boolean;
    ringsWhenSilenced: boolean;
    registeredAt: Date;
    /** Its owner has been asked to open the app again. */
    reminded: boolean;
  };
}
