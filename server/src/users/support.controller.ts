import type { SupportContact } from '@mitaine/contract';
import { Controller, Get } from '@nestjs/common';
import { Public } from '../auth/signed-in.guard';
import { InjectSettings, type Settings } from '../config/settings';

@Public()
@Controller('support')
export class SupportController {
  constructor(@InjectSettings() private readonly settings: Settings) {}

  @Get()
  contact(): SupportContact {
    return {
      email: this.settings.SUPPORT_EMAIL,
      phone: this.settings.SUPPORT_PHONE,
      privacyOfficerEmail: this.settings.PRIVACY_OFFICER_EMAIL,
    };
  }
}
