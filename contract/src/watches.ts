import { isTimeZone } from 'class-validator';
import { LIMITS } from './limits';
import type { Position } from './positions';
import type { IsoTime } from './time';
import { Field } from './validation/dto';
import {
  flag,
  name,
  optional,
  rule,
  spelled,
  stringRule,
} from './validation/rules';
import type { WatchClock } from './watch-clock';

export interface WatchStatus {
  online: boolean;
  battery: number | null;
  /** The watch's last sign of life, which says nothing of its position's age. */
  lastSeenAt: IsoTime | null;
}

export interface Watch extends WatchStatus {
  id: string;
  familyId: string;
  imei: string;
  childName: string;
  birthYear: number;
  /** A path on the server, which takes the bearer token. It changes with the photo. */
  photoUrl: string | null;
  /** Unpairing deletes the record, so no other state is ever served. */
  state: 'paired';
  timeZone: string;
  /** Read the watch's local times from this, with `readClock`. */
  clock: WatchClock;
  /** The master toggle over the class schedules. */
  classModeEnabled: boolean;
  /** Set while a recent SOS lifts class mode. */
  classLiftedUntil: IsoTime | null;
  /** Null when there is none, or when this member may not see it. */
  lastPosition: Position | null;
}

export const birthYear = spelled(
  rule({ type: 'integer' }, value => {
    if (typeof value !== 'number' || !Number.isInteger(value)) {
      return 'invalid_birth_year';
    }
    const age = new Date().getFullYear() - value;
    return age < 0 || age > LIMITS.oldestChildYears
      ? 'invalid_birth_year'
      : undefined;
  }),
);

export const timeZone = stringRule({ example: 'America/Toronto' }, value =>
  isTimeZone(value) ? undefined : 'invalid_time_zone',
);

export class WatchChangesDto {
  @Field(optional(name)) childName?: string;
  @Field(optional(birthYear)) birthYear?: number;
  @Field(optional(timeZone)) timeZone?: string;
  @Field(optional(flag)) classModeEnabled?: boolean;
}
