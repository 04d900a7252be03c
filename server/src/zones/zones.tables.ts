import type { Generated } from 'kysely';

export interface ZoneTables {
  zones: {
    id: Generated<string>;
    sequence: Generated<string>;
    familyId: string;
    name: string;
    lat: number;
    lng: number;
    radiusM: number;
    notifyEnter: Generated<boolean>;
    notifyExit: Generated<boolean>;
    enabled: Generated<boolean>;
  };
}
