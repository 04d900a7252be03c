import { randomUUID } from 'node:crypto';
import {
  DEFAULT_NOTIFICATIONS,
  type Alert,
  type Me,
  type Membership,
  type Position,
  type Watch,
} from '@mitaine/contract';

export const PASSWORD = 'une tuque rouge';
export const RESET_CODE = '12345678';
export const SPARE_LABEL = { imei: '490154203237518', pairingCode: 'K7M2QX' };

export const aUser = (fields?: Partial<Me>): Me => ({
  id: randomUUID(),
  email: 'camille@example.ca',
  emailConfirmed: true,
  displayName: 'Camille',
  language: 'en',
  createdAt: new Date().toISOString(),
  notifications: DEFAULT_NOTIFICATIONS,
  memberships: [],
  ...fields,
});

export const aMembership = (
  userId: string,
  fields?: Partial<Membership>,
): Membership => ({
  familyId: randomUUID(),
  familyName: 'Tremblay',
  userId,
  role: 'admin',
  relation: 'parent',
  canSeeLocation: true,
  isEmergencyContact: true,
  accessUntil: null,
  status: 'active',
  ...fields,
});

export const aWatch = (familyId: string, fields?: Partial<Watch>): Watch => ({
  id: randomUUID(),
  familyId,
  imei: '356938035643809',
  childName: 'Léa',
  birthYear: new Date().getFullYear() - 8,
  photoUrl: null,
  state: 'paired',
  timeZone: 'America/Toronto',
  clock: { utcOffsetMin: -300, lastChange: null, nextChange: null },
  classModeEnabled: true,
  classLiftedUntil: null,
  online: true,
  battery: 72,
  lastSeenAt: null,
  lastPosition: null,
  ...fields,
});

export const aPosition = (
  watchId: string,
  fields?: Partial<Position>,
): Position => ({
  id: randomUUID(),
  watchId,
  lat: 45.5318,
  lng: -73.5848,
  accuracyM: 12,
  source: 'gps',
  recordedAt: new Date().toISOString(),
  receivedAt: new Date().toISOString(),
  ...fields,
});

export function anAlert(watch: Watch, fields: Partial<Alert> = {}): Alert {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    familyId: watch.familyId,
    watchId: watch.id,
    childName: watch.childName,
    type: 'sos',
    zoneId: null,
    lat: 45.5318,
    lng: -73.5848,
    accuracyM: 12,
    positionAt: now,
    occurredAt: now,
    createdAt: now,
    acknowledgedAt: null,
    acknowledgedBy: null,
    acknowledgedByName: null,
    ...fields,
  };
}
