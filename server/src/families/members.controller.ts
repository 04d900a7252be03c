import { MemberChangesDto, type FamilyMember } from '@mitaine/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
} from '@nestjs/common';
import { IdParam } from '../http/dto.pipe';
import { AsMember, Needs } from './family.guard';
import type { Member } from './member';
import { MembersService } from './members.service';

@Controller('families/:familyId/members')
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get()
  @Needs('belong')
  list(@AsMember() member: Member): Promise<FamilyMember[]> {
    return this.members.list(member);
  }

  @Patch(':userId')
  change(
    @AsMember() admin: Member,
    @IdParam('userId') userId: string,
    @Body() changes: MemberChangesDto,
  ): Promise<FamilyMember> {
    return this.members.change(admin, userId, changes);
  }

  @Delete(':userId')
  @Needs('belong')
  @HttpCode(HttpStatus.NO_CONTENT)
  remove(
    @AsMember() member: Member,
    @IdParam('userId') userId: string,
  ): Promise<void> {
    return this.members.remove(member, userId);
  }
}
