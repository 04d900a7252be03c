import { PairWatchDto, WatchLabelDto, type Watch } from '@mitaine/contract';
import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { SignedInAs, type Caller } from '../auth/caller';
import { PairingService } from './pairing.service';

@Controller('watches')
export class PairingController {
  constructor(private readonly pairing: PairingService) {}

  @Post('check')
  @HttpCode(HttpStatus.NO_CONTENT)
  check(
    @SignedInAs() { userId }: Caller,
    @Body() label: WatchLabelDto,
  ): Promise<void> {
    return this.pairing.check(userId, label);
  }

  @Post('pair')
  pair(
    @SignedInAs() { userId }: Caller,
    @Body() form: PairWatchDto,
  ): Promise<Watch> {
    return this.pairing.pair(userId, form);
  }
}
