import { localHour, weekdays } from './validation/calendar';
import { Field, partialOf } from './validation/dto';
import { flag, optional, uuid } from './validation/rules';
import type { LocalHour } from './watch-clock';

/** "School by 08:15 on weekdays", on the watch's clock. */
export class ArrivalDto {
  @Field(uuid) zoneId!: string;
  @Field(localHour) time!: LocalHour;
  @Field(weekdays) weekdays!: number[];
  @Field(optional(flag)) enabled?: boolean;
}

export class ArrivalChangesDto extends partialOf(ArrivalDto) {}

export type Arrival = Required<ArrivalDto> & { id: string; watchId: string };
