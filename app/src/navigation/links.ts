import { inviteTokenIn, readPairingLink } from '@mitaine/contract';
import type { Destination } from './types';

/** The screen that a link opens, or null if the link is not one of ours. */
export function destinationOf(url: string): Destination | null {
  const label = readPairingLink(url);
  if (label) {
    const params = { imei: label.imei, code: label.pairingCode };
    return { screen: 'PairWatch', params };
  }
  const token = inviteTokenIn(url);
  if (token) return { screen: 'Invitation', params: { token } };
  return null;
}
