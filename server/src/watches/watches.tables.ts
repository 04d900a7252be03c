import type { Position } from '@mitaine/contract';
import type { Generated } from 'kysely';
import type { Json } from '../database/sql';
import type { RuleMemory } from '../tracking/rule-memory';

export interface WatchTables {
  watches: {
    id: Generated<string>;
    familyId: string;
    imei: string;
    childName: string;
    birthYear: number;
    timeZone: string;
    classModeEnabled: Generated<boolean>;
    photoId: string | null;
    pairedAt: Date;
    linkId: string | null;
    /** The server that holds the watch's link. Null while the watch is offline. */
    serverId: string | null;
    lastSeenAt: Date | null;
    /** When the 30 minutes of its newest SOS began. */
    lastSosAt: Date | null;
    battery: number | null;
    lastPosition: Json<Position | null>;
    ruleMemory: Json<RuleMemory>;
  };
  childPhotos: { watchId: string; content: Buffer };
}
