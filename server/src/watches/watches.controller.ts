import { WatchChangesDto, type Watch } from '@mitaine/contract';
import { Body, Controller, Get, Patch } from '@nestjs/common';
import { AsMember, Needs } from '../families/family.guard';
import type { Member } from '../families/member';
import { IdParam } from '../http/dto.pipe';
import { WatchesService } from './watches.service';

@Controller('families/:familyId/watches')
export class WatchesController {
  constructor(private readonly watches: WatchesService) {}

  @Get()
  @Needs('belong')
  list(@AsMember() member: Member): Promise<Watch[]> {
    return this.watches.list(member);
  }

  @Get(':watchId')
  @Needs('belong')
  describe(
    @AsMember() member: Member,
    @IdParam('watchId') watchId: string,
  ): Promise<Watch> {
    return this.watches.describe(member, watchId);
  }

  @Patch(':watchId')
  change(
    @AsMember() member: Member,
    @IdParam('watchId') watchId: string,
    @Body() changes: WatchChangesDto,
  ): Promise<Watch> {
    return this.watches.change(member, watchId, changes);
  }
}
