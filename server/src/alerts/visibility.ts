import {
  ALERT_TYPES,
  may,
  type Alert,
  type AlertType,
  type Standing,
} from '@mitaine/contract';
import { oldestServed } from '../history/oldest-served';
import type { AlertRow } from './alerts.tables';
import { ALERT_KINDS } from './kinds';

export const typesSeenBy = (member: Standing) =>
  ALERT_TYPES.filter(type => may(member, ALERT_KINDS[type].seenBy));

export function seesPosition(member: Standing, type: AlertType): boolean {
  const { alsoLocatedBy = 'seeLocation' } = ALERT_KINDS[type];
  return may(member, 'seeLocation') || may(member, alsoLocatedBy);
}

/** The only way out for an alert. A position is left out after 7 days, purged or not. */
export function asAlert(row: AlertRow, located: boolean, now: Date): Alert {
  const isKept = row.positionAt && row.positionAt >= oldestServed(now);
  const place = located && isKept ? row : undefined;
  return {
    ...row.details,
    id: row.id,
    familyId: row.familyId,
    watchId: row.watchId,
    childName: row.childName,
    type: row.type,
    zoneId: row.zoneId,
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    accuracyM: place?.accuracyM ?? null,
    positionAt: place?.positionAt?.toISOString() ?? null,
    occurredAt: row.occurredAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
    resolvedAt: row.resolvedAt?.toISOString(),
    acknowledgedAt: row.acknowledgedAt?.toISOString() ?? null,
    acknowledgedBy: row.acknowledgedBy,
    acknowledgedByName: row.acknowledgedByName,
  };
}

export const alertFor = (member: Standing, row: AlertRow, now: Date) =>
  asAlert(row, seesPosition(member, row.type), now);
