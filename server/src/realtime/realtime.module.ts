import { Global, Module } from '@nestjs/common';
import { Audiences } from './audiences';
import { LiveEvents } from './live-events';
import { PhoneRequests } from './phone-requests';
import { PhoneSockets } from './phone-sockets';

@Global()
@Module({
  providers: [Audiences, LiveEvents, PhoneRequests, PhoneSockets],
  exports: [Audiences, LiveEvents, PhoneRequests, PhoneSockets],
})
export class RealtimeModule {}
