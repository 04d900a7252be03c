import type { ClassScheduleDto, DaysOffDto } from '@mitaine/contract';
import type { ItemColumns } from '../commands/commands.tables';

export interface ScheduleTables {
  classSchedules: ItemColumns & Required<ClassScheduleDto>;
  daysOff: ItemColumns & Required<DaysOffDto>;
}
