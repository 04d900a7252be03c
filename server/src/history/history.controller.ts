import { HistoryQueryDto, type DayHistory } from '@mitaine/contract';
import { Controller, Get, Query } from '@nestjs/common';
import { AsMember, Needs } from '../families/family.guard';
import type { Member } from '../families/member';
import { IdParam } from '../http/dto.pipe';
import { HistoryService } from './history.service';

@Controller('families/:familyId/watches/:watchId/history')
export class HistoryController {
  constructor(private readonly history: HistoryService) {}

  @Get()
  @Needs('seeLocation')
  day(
    @AsMember() member: Member,
    @IdParam('watchId') watchId: string,
    @Query() { day }: HistoryQueryDto,
  ): Promise<DayHistory> {
    return this.history.day(member, watchId, day);
  }
}
