import { LIMITS, type DtoClass } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { Socket } from 'socket.io';
import type { Caller } from '../auth/caller';
import { asRefusal } from '../http/error.filter';
import { found, Refusal, validated } from '../http/refusal';
import { RateLimits } from '../limits/rate-limits';

type Handler<Body> = (caller: Caller, body: Body) => Promise<object>;

/** The events that phones send. Each is acknowledged with its record, or with an error. */
@Injectable()
export class PhoneRequests {
  private readonly handlers = new Map<unknown, Handler<unknown>>();

  constructor(private readonly limits: RateLimits) {}

  get eventNames(): unknown[] {
    return [...this.handlers.keys()];
  }

  /** Declares an event. No guard runs for it: its handler must `demand` the right itself. */
  on<Body extends object>(
    event: string,
    Dto: DtoClass<Body>,
    handle: Handler<Body>,
  ): void {
    this.handlers.set(event, async (caller, sent) => {
      const body = validated(Dto, sent);
      await this.limits.spendWrite(caller.userId, event);
      return handle(caller, body);
    });
  }

  /** Handles one socket's events one at a time, so that they take effect in the order sent. */
  serve(socket: Socket, caller: Caller): void {
    let previous: Promise<unknown> = Promise.resolve();
    let unanswered = 0;

    socket.onAny((event: unknown, ...args: unknown[]) => {
      const acknowledge = (
        typeof args.at(-1) === 'function' ? args.pop() : () => undefined
      ) as (answer: object) => void;
      if (unanswered >= LIMITS.framesUnanswered) {
        return acknowledge(new Refusal('rate_limited').body);
      }
      unanswered++;
      previous = previous
        .then(() => found(this.handlers.get(event))(caller, args[0]))
        .catch((error: unknown) => asRefusal(error).body)
        .then(answer => {
          unanswered--;
          acknowledge(answer);
        });
    });
  }
}
