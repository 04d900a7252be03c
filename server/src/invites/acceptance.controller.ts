import {
  ERRORS,
  InviteTokenDto,
  type InviteOffer,
  type Language,
  type Membership,
} from '@mitaine/contract';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Res,
} from '@nestjs/common';
import type { Response } from 'express';
import { SignedInAs, type Caller } from '../auth/caller';
import { Public } from '../auth/signed-in.guard';
import { BrowserLanguage } from '../http/browser-language';
import { letterAsHtml } from '../mail/letter';
import { AcceptanceService } from './acceptance.service';
import { deadInvitationPage, invitationPage } from './invites.texts';

@Controller()
export class AcceptanceController {
  constructor(private readonly acceptance: AcceptanceService) {}

  /** Changes nothing, since mail filters open links too. */
  @Public()
  @Get('invite/:token')
  async page(
    @Param('token') token: string,
    @BrowserLanguage() browserLanguage: Language,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    const { invite, fault, language } = await this.acceptance.lookUp(token);
    if (!fault)
      return letterAsHtml(invitationPage(invite, `mitaine://invite/${token}`));
    response.status(ERRORS[fault][0]);
    return letterAsHtml(deadInvitationPage(language ?? browserLanguage, fault));
  }

  @Post('invites/check')
  @HttpCode(HttpStatus.OK)
  check(
    @SignedInAs() { userId }: Caller,
    @Body() { token }: InviteTokenDto,
  ): Promise<InviteOffer> {
    return this.acceptance.check(userId, token);
  }

  @Post('invites/accept')
  accept(
    @SignedInAs() { userId }: Caller,
    @Body() { token }: InviteTokenDto,
  ): Promise<Membership> {
    return this.acceptance.accept(userId, token);
  }
}
