import { DaysOffDto, LIMITS } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { WatchList, type Editor, type ListKind } from '../commands/watch-list';
import { Clock } from '../config/clock';
import { found, Refusal } from '../http/refusal';
import { localTime } from '../watches/local-time';
import { WatchesRepository } from '../watches/watches.repository';

@Injectable()
export class DaysOffService extends WatchList<DaysOffDto> {
  protected readonly kind: ListKind<DaysOffDto> = {
    table: 'daysOff',
    setting: 'classMode',
    dto: DaysOffDto,
    limit: LIMITS.daysOffPerWatch,
    whenFull: 'days_off_limit',
  };

  constructor(
    private readonly clock: Clock,
    private readonly watches: WatchesRepository,
  ) {
    super();
  }

  /** Ranges that are over make room for a new one. */
  protected override async columnsFor(
    { watchId }: Editor,
    range: DaysOffDto,
    before?: DaysOffDto,
  ) {
    const { timeZone } = found(await this.watches.find(watchId));
    const today = localTime(this.clock.now(), timeZone).format('YYYY-MM-DD');
    if (range.lastDay < today) {
      throw new Refusal('invalid_input', { lastDay: 'day_has_passed' });
    }
    if (before) return range;
    await this.db.query
      .deleteFrom('daysOff')
      .where('watchId', '=', watchId)
      .where('lastDay', '<', today)
      .execute();
    return range;
  }
}
