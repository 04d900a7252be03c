import type { ActivityAction, ActivityDetails } from '@mitaine/contract';
import type { Generated } from 'kysely';
import type { Json } from '../database/sql';

export interface ActivityTables {
  activity: {
    id: Generated<string>;
    /** Orders entries made in the same millisecond. */
    seq: Generated<string>;
    familyId: string;
    userId: string | null;
    action: ActivityAction;
    memberId: string | null;
    watchId: string | null;
    details: Json<ActivityDetails>;
    /** Of a view: hours since 1970. */
    viewedHour: number | null;
    createdAt: Date;
  };
}
