import assert from 'node:assert/strict';
import {
  displaced,
  MINUTE,
  type LatLng,
  type PositionFrameDto,
} from '@mitaine/contract';
import { PLACES } from '@mitaine/dev/plateau/places';
import type { SimulatedWatch } from '@mitaine/dev/watch/simulated-watch';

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
