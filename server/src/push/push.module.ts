import { Global, Module } from '@nestjs/common';
import { PushQueues } from './push-queues';
import { PushTokensController } from './push-tokens.controller';
import { PushTokensRepository } from './push-tokens.repository';
import { PushService } from './push.service';

@Global()
@Module({
  controllers: [PushTokensController],
  providers: [PushTokensRepository, PushQueues, PushService],
  exports: [PushService],
})
export class PushModule {}
