import { createHmac } from 'node:crypto';
import { MINUTE, SECOND, type IceServer } from '@mitaine/contract';
import type { Settings } from '../config/settings';

const LIFE_MS = 10 * MINUTE;

/** What coturn accepts under `use-auth-secret`. */
export function turnCredentials(
  { TURN_URLS, TURN_SECRET }: Pick<Settings, 'TURN_URLS' | 'TURN_SECRET'>,
  channel: string,
  now: Date,
): IceServer {
  const username = `${Math.floor((now.getTime() + LIFE_MS) / SECOND)}:${channel}`;
  const credential = createHmac('sha1', TURN_SECRET)
    .update(username)
    .digest('base64');
  return { urls: TURN_URLS, username, credential };
}
