import { SimulatedWatch } from '../watch/simulated-watch';
import { IDENTITIES, type WatchKey } from './family';
import { placeNow } from './week';

export type DemoWatches = Record<WatchKey, SimulatedWatch>;

export const createDemoWatches = (serverUrl: string): DemoWatches => ({
  lea: new SimulatedWatch(serverUrl, IDENTITIES.lea, {
    place: placeNow('lea', Date.now()),
    batteryPercent: 82,
    roams: true,
  }),
  noah: new SimulatedWatch(serverUrl, IDENTITIES.noah, {
    place: placeNow('noah', Date.now()),
    batteryPercent: 64,
  }),
  spare: new SimulatedWatch(serverUrl, IDENTITIES.spare),
});
