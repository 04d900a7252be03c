import { AlarmDto, LIMITS } from '@mitaine/contract';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { WatchList, type ListKind } from '../commands/watch-list';

@Injectable()
export class AlarmsService extends WatchList<AlarmDto> implements OnModuleInit {
  protected readonly kind: ListKind<AlarmDto> = {
    table: 'alarms',
    setting: 'alarms',
    dto: AlarmDto,
    limit: LIMITS.alarmsPerWatch,
    whenFull: 'alarm_limit',
  };

  onModuleInit(): void {
    this.sync.define('alarms', async watchIds => {
      const lists = [...(await this.entries(watchIds))];
      return new Map(lists.map(([id, alarms]) => [id, { alarms }]));
    });
  }
}
