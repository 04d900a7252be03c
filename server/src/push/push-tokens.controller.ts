import { PushTokenDto } from '@mitaine/contract';
import { Body, Controller, HttpCode, Put } from '@nestjs/common';
import { SignedInAs, type Caller } from '../auth/caller';
import { PushTokensRepository } from './push-tokens.repository';

@Controller('me/push-tokens')
export class PushTokensController {
  constructor(private readonly tokens: PushTokensRepository) {}

  @Put()
  @HttpCode(204)
  register(
    @SignedInAs() caller: Caller,
    @Body() phone: PushTokenDto,
  ): Promise<void> {
    return this.tokens.register(caller, phone);
  }
}
