import type { CallSession } from '@mitaine/contract';
import { Controller, Get } from '@nestjs/common';
import { SignedInAs, type Caller } from '../auth/caller';
import { CallsService } from './calls.service';

@Controller('me/incoming-calls')
export class CallsController {
  constructor(private readonly calls: CallsService) {}

  @Get()
  list(@SignedInAs() { userId }: Caller): Promise<CallSession[]> {
    return this.calls.ringingFor(userId);
  }
}
