import { imeiOf, type WatchIdentity } from '../watch/identity';
import type { PanelLogin } from './panel-protocol';

export const TIME_ZONE = 'America/Toronto';

export const CAMILLE: PanelLogin = {
  displayName: 'Camille',
  description: 'Admin, in French: parent of Léa and Noah',
  email: 'camille@example.com',
  password: 'mitaine-demo',
};

export const LOUISE: PanelLogin = {
  ...CAMILLE,
  displayName: 'Mamie Louise',
  description: 'Grandparent: sees the location, receives SOS',
  email: 'louise@example.com',
};

export const SAM: PanelLogin = {
  ...CAMILLE,
  displayName: 'Sam',
  description: 'Caregiver, in English: no location, not a contact',
  email: 'sam@example.com',
};

export const LOGINS: PanelLogin[] = [CAMILLE, LOUISE, SAM];

export const CHILD_KEYS = ['lea', 'noah'] as const;
export type ChildKey = (typeof CHILD_KEYS)[number];

export const CHILDREN: Record<ChildKey, { name: string; age: number }> = {
  lea: { name: 'Léa', age: 9 },
  noah: { name: 'Noah', age: 7 },
};

export const WATCH_KEYS = [...CHILD_KEYS, 'spare'] as const;
export type WatchKey = (typeof WATCH_KEYS)[number];

const identity = (serial: number, pairingCode: string): WatchIdentity => ({
  imei: imeiOf(`3568780900000${serial}`),
  pairingCode,
  secret: `the-secret-of-demo-watch-number-${serial}`,
});

export const IDENTITIES: Record<WatchKey, WatchIdentity> = {
  lea: identity(1, 'K7M2QX'),
  noah: identity(2, 'R4T9WB'),
  spare: identity(3, 'H3N8PZ'),
};
