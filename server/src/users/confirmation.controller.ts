import type { Language } from '@mitaine/contract';
import { Controller, Get, HttpStatus, Param, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Public } from '../auth/signed-in.guard';
import { BrowserLanguage } from '../http/browser-language';
import { letterAsHtml } from '../mail/letter';
import { ConfirmationService } from './confirmation.service';
import { confirmedPage, deadLinkPage } from './confirmation.texts';

@Public()
@Controller('confirm')
export class ConfirmationController {
  constructor(private readonly confirmation: ConfirmationService) {}

  @Get(':token')
  async confirm(
    @Param('token') token: string,
    @BrowserLanguage() language: Language,
    @Res({ passthrough: true }) response: Response,
  ): Promise<string> {
    const user = await this.confirmation.confirm(token);
    if (user) return letterAsHtml(confirmedPage(user.language));
    response.status(HttpStatus.NOT_FOUND);
    return letterAsHtml(deadLinkPage(language));
  }
}
