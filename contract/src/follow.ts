import { LIMITS } from './limits';
import type { Position } from './positions';
import type { IsoTime } from './time';
import { Field } from './validation/dto';
import { integer } from './validation/rules';

export class FollowDto {
  /** From now. 0 stops. */
  @Field(integer(0, LIMITS.followMinutes)) minutes!: number;
}

export interface Follow {
  watchId: string;
  /** Both are null when nobody follows the watch. */
  startedAt: IsoTime | null;
  until: IsoTime | null;
  /** The trail since then, oldest first. */
  positions: Position[];
}

/** A watch obeys the order with the latest `askedAt`. An `until` that has passed stops it. */
export interface FollowOrder {
  askedAt: IsoTime;
  until: IsoTime;
  everyS: number;
}
