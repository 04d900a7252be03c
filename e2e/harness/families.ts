import assert from 'node:assert/strict';
import type { PairWatchDto, PositionFrameDto, Watch } from '@mitaine/contract';
import { TIME_ZONE } from '@mitaine/dev/demo/family';
import { PLACES } from '@mitaine/dev/plateau/places';
import type { SimulatedWatch } from '@mitaine/dev/watch/simulated-watch';
import type { Account } from './accounts';

export interface Family {
  admin: Account;
  /** `/families/ID`, the start of this family's routes. */
  path: string;
  /** The server's record of the watch. */
  child: Watch;
  watch: SimulatedWatch;
}

export async function pair(
  admin: Account,
  watch: SimulatedWatch,
  details?: Partial<PairWatchDto>,
): Promise<Family> {
  const child = await admin.api<Watch>('POST', '/watches/pair', {
    imei: watch.identity.imei,
    pairingCode: watch.identity.pairingCode,
    childName: 'Léa',
    birthYear: new Date().getFullYear() - 9,
    timeZone: TIME_ZONE,
    consent: true,
    ...details,
  } satisfies PairWatchDto);
  await watch.link.untilPaired();
  return { admin, path: `/families/${child.familyId}`, child, watch };
}

/** Sends a fix, by default at home and now, and waits until the server has committed it. */
export async function sendFix(
  watch: SimulatedWatch,
  {
    lat = PLACES.home.lat,
    lng = PLACES.home.lng,
    accuracyM = 12,
    source = 'gps',
    recordedAt = new Date().toISOString(),
    battery,
  }: Partial<PositionFrameDto> = {},
) {
  const fix = { lat, lng, accuracyM, source, recordedAt, battery };
  const answer = await watch.link.send('position', fix);
  assert.equal(answer.type, 'ack', JSON.stringify(answer));
  return fix;
}

export const ago = (ms: number) => new Date(Date.now() - ms).toISOString();
