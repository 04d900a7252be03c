import assert from 'node:assert/strict';
import {
  displaced,
  MINUTE,
  type LatLng,
  type PairWatchDto,
  type PositionFrameDto,
  type Watch,
} from '@mitaine/contract';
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

/** Sends a fix for each of these minutes, within 25 m of the place. */
export async function stay(
  watch: SimulatedWatch,
  place: LatLng,
  fromMinutesAgo: number,
  toMinutesAgo: number,
) {
  const minutes = Array.from(
    { length: fromMinutesAgo - toMinutesAgo + 1 },
    (_, index) => fromMinutesAgo - index,
  );
  await Promise.all(
    minutes.map(minute =>
      sendFix(watch, {
        ...displaced(place, 24 * Math.cos(minute), 24 * Math.sin(minute)),
        recordedAt: ago(minute * MINUTE),
      }),
    ),
  );
}

/** A time zone where it is now about noon, so that a school day is under way whenever the test runs. */
export function zoneAtNoon() {
  const west = new Date().getUTCHours() - 12;
  return `Etc/GMT${west < 0 ? west : `+${west}`}`;
}
