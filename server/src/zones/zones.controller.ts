import {
  ZoneChangesDto,
  ZoneDto,
  type Zone,
  type ZoneState,
} from '@mitaine/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { AsMember, Needs } from '../families/family.guard';
import type { Member } from '../families/member';
import { IdParam } from '../http/dto.pipe';
import { ZoneStatesRepository } from './zone-states.repository';
import { ZonesService } from './zones.service';

@Controller('families/:familyId')
export class ZonesController {
  constructor(
    private readonly zones: ZonesService,
    private readonly states: ZoneStatesRepository,
  ) {}

  @Get('zones')
  @Needs('belong')
  list(@AsMember() member: Member): Promise<Zone[]> {
    return this.zones.list(member);
  }

  @Post('zones')
  add(@AsMember() member: Member, @Body() draft: ZoneDto): Promise<Zone> {
    return this.zones.add(member, draft);
  }

  @Patch('zones/:zoneId')
  change(
    @AsMember() member: Member,
    @IdParam('zoneId') zoneId: string,
    @Body() changes: ZoneChangesDto,
  ): Promise<Zone> {
    return this.zones.change(member, zoneId, changes);
  }

  @Delete('zones/:zoneId')
  @HttpCode(204)
  remove(
    @AsMember() member: Member,
    @IdParam('zoneId') zoneId: string,
  ): Promise<void> {
    return this.zones.remove(member, zoneId);
  }

  @Get('zone-states')
  @Needs('seeLocation')
  listStates(@AsMember() { familyId }: Member): Promise<ZoneState[]> {
    return this.states.ofFamily(familyId);
  }
}
