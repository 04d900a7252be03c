import type { AwaitedArrival } from '../arrivals/attendance';
import type { StopMemory } from '../history/stop-memory';
import type { ZoneMemory } from '../zones/zone-memory';
import type { Quota } from './quota';

/**
 * What each rule remembers of a watch between fixes. It is stored on the
 * watch's row, which a batch reads and writes anyway, so keep it small.
 */
export interface RuleMemory {
  zones?: ZoneMemory;
  stops?: StopMemory;
  awaited?: AwaitedArrival[];
  /** Low battery has been reported, and the watch not charged since. */
  batteryLow?: boolean;
  quota?: Quota;
}
