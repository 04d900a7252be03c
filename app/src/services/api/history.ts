import type { DayHistory, LocalDay } from '@mitaine/contract';
import { routeOf } from '../../utils/route';
import { bodyOf, type Http } from './client';
import { watchPath, type WatchRef } from './watches';

/** A day as History shows it. Without its raw fixes, a whole week fits in the phone's cache. */
export async function fetchDay(http: Http, watch: WatchRef, day: LocalDay) {
  const history = await http
    .get<DayHistory>(watchPath(watch, 'history'), { params: { day } })
    .then(bodyOf);
  return {
    hasFixes: history.positions.length > 0,
    route: routeOf(history),
    // The cache forgets whatever has a `recordedAt` over 7 days old.
    stops: history.stops.map(stop => ({ ...stop, recordedAt: stop.lastFixAt })),
    silences: history.silences,
  };
}
export type ShownDay = Awaited<ReturnType<typeof fetchDay>>;
