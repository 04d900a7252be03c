import { InviteDto, MemberChangesDto, type Invite } from '@mitaine/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Patch,
  Post,
} from '@nestjs/common';
import { AsMember } from '../families/family.guard';
import type { Member } from '../families/member';
import { IdParam } from '../http/dto.pipe';
import { InvitesService } from './invites.service';

@Controller('families/:familyId/invites')
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Get()
  list(@AsMember() admin: Member): Promise<Invite[]> {
    return this.invites.list(admin);
  }

  @Post()
  invite(@AsMember() admin: Member, @Body() form: InviteDto): Promise<Invite> {
    return this.invites.invite(admin, form);
  }

  @Patch(':inviteId')
  change(
    @AsMember() admin: Member,
    @IdParam('inviteId') inviteId: string,
    @Body() changes: MemberChangesDto,
  ): Promise<Invite> {
    return this.invites.change(admin, inviteId, changes);
  }

  @Post(':inviteId/resend')
  resend(
    @AsMember() admin: Member,
    @IdParam('inviteId') inviteId: string,
  ): Promise<Invite> {
    return this.invites.resend(admin, inviteId);
  }

  @Delete(':inviteId')
  @HttpCode(HttpStatus.NO_CONTENT)
  cancel(
    @AsMember() admin: Member,
    @IdParam('inviteId') inviteId: string,
  ): Promise<void> {
    return this.invites.cancel(admin, inviteId);
  }
}
