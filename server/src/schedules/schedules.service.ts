import { ClassScheduleDto, LIMITS } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { WatchList, type ListKind } from '../commands/watch-list';

@Injectable()
export class SchedulesService extends WatchList<ClassScheduleDto> {
  protected readonly kind: ListKind<ClassScheduleDto> = {
    table: 'classSchedules',
    setting: 'classMode',
    dto: ClassScheduleDto,
    limit: LIMITS.schedulesPerWatch,
    whenFull: 'schedule_limit',
  };
}
