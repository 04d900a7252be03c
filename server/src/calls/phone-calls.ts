import {
  CallRefDto,
  CallSignalDto,
  CallWatchDto,
  HangUpDto,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../auth/caller';
import { PhoneRequests } from '../realtime/phone-requests';
import type { Party } from './call-rules';
import { CallsService } from './calls.service';

const phoneOf = ({ userId, signInId }: Caller): Party => ({
  side: 'user',
  userId,
  signInId,
});

/** A call's events from the phone's socket. */
@Injectable()
export class PhoneCalls {
  constructor(requests: PhoneRequests, calls: CallsService) {
    requests.on('call.ring', CallWatchDto, (caller, body) =>
      calls.ring(phoneOf(caller), { ...body, userId: caller.userId }),
    );
    requests.on('call.accept', CallRefDto, (caller, body) =>
      calls.accept(phoneOf(caller), body),
    );
    requests.on('call.alive', CallRefDto, (caller, body) =>
      calls.hear(phoneOf(caller), body),
    );
    requests.on('call.signal', CallSignalDto, (caller, body) =>
      calls.signal(phoneOf(caller), body),
    );
    requests.on('call.end', HangUpDto, (caller, body) =>
      calls.hangUp(phoneOf(caller), body),
    );
  }
}
