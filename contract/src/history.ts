import type { LatLng } from './geometry';
import type { Position } from './positions';
import { MINUTE, type IsoTime } from './time';
import { localDate } from './validation/calendar';
import { Field } from './validation/dto';
import type { LocalDay } from './watch-clock';

/** A longer time between two fixes is labelled. */
export const SILENCE_MS = 30 * MINUTE;

export interface Stop extends LatLng {
  id: string;
  watchId: string;
  /** The zone that it lies in. */
  name: string | null;
  /** The address that stands there, or else "near" a place, in the reader's language. */
  address: string | null;
  arrivedAt: IsoTime;
  /** Null while the stop is open. */
  leftAt: IsoTime | null;
  lastFixAt: IsoTime;
  /** An open stop counts up to now. */
  durationMin: number;
}

/** From one fix to the next. `to` is null while the watch is still silent. */
export interface Silence {
  from: IsoTime;
  to: IsoTime | null;
}

/** One local day: its fixes, and each stop and silence that touches it, with their true times. */
export interface DayHistory {
  positions: Position[];
  stops: Stop[];
  silences: Silence[];
}

export class HistoryQueryDto {
  @Field(localDate) day!: LocalDay;
}
