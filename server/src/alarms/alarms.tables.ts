import type { AlarmDto } from '@mitaine/contract';
import type { ItemColumns } from '../commands/commands.tables';

export interface AlarmTables {
  alarms: ItemColumns & Required<AlarmDto>;
}
