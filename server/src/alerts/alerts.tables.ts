import type { AlertDetails, AlertType } from '@mitaine/contract';
import type { Generated, Selectable } from 'kysely';
import type { Json } from '../database/sql';

export interface AlertTables {
  alerts: {
    id: string;
    sequence: Generated<string>;
    familyId: string;
    watchId: string;
    type: AlertType;
    zoneId: string | null;
    details: Json<AlertDetails>;
    lat: number | null;
    lng: number | null;
    accuracyM: number | null;
    positionAt: Date | null;
    occurredAt: Date;
    createdAt: Date;
    onceKey: string | null;
    resolvedAt: Date | null;
    /** These two make an SOS's jobs harmless to repeat. */
    mailed: Generated<boolean>;
    repeats: Generated<number>;
    acknowledgedBy: string | null;
    acknowledgedAt: Date | null;
  };
  alertReads: { familyId: string; userId: string; throughSequence: string };
}

export type AlertRow = Selectable<AlertTables['alerts']> & {
  childName: string;
  timeZone: string;
  acknowledgedByName: string | null;
};
