import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { Observable } from 'rxjs';
import { isWrite, patternOf, requestOf, senderOf } from '../auth/caller';
import { RateLimits } from './rate-limits';

/** Counts every write of an account or a watch, so that no route is left without a limit. */
@Injectable()
export class WriteRateInterceptor implements NestInterceptor {
  constructor(private readonly limits: RateLimits) {}

  async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    const request = requestOf(context);
    const sender = senderOf(request);
    if (sender && isWrite(request)) {
      await (request.is('multipart')
        ? this.limits.spend('uploadsPerSender', sender)
        : this.limits.spendWrite(sender, request.method + patternOf(request)));
    }
    return next.handle();
  }
}
