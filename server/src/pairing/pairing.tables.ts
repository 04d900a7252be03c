import type { Generated } from 'kysely';

export interface PairingTables {
  /** Every watch that the factory made, paired or not. */
  stock: {
    imei: string;
    pairingCodeHash: Buffer;
    secretHash: Buffer;
    everPaired: Generated<boolean>;
    pairingOpenedAt: Date | null;
  };
  consents: {
    watchId: string;
    userId: string | null;
    wording: string;
    givenAt: Date;
  };
}
