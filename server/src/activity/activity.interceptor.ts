import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { from, lastValueFrom, tap, type Observable } from 'rxjs';
import { isWrite, patternOf, requestOf } from '../auth/caller';
import { Database } from '../database/database';
import { ActivityLog } from './activity-log';
import { entryForWrite, subjectOf } from './logged-writes';
import { Looks } from './looks';
import { holdsSighting } from './sighting';

/** For every route under a family, logs the change that it made and the position that it gave. */
@Injectable()
export class ActivityInterceptor implements NestInterceptor {
  constructor(
    private readonly db: Database,
    private readonly log: ActivityLog,
    private readonly looks: Looks,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = requestOf(context);
    const member = request.user?.member;
    if (!member) return next.handle();

    const { method, params } = request;
    const subject = subjectOf(patternOf(request));
    const answer = () =>
      next.handle().pipe(
        tap((given: unknown) => {
          if (subject === 'history') this.looks.note(member, 'history');
          else if (holdsSighting(given)) this.looks.note(member, 'position');
        }),
      );
    const entry =
      isWrite(request) && entryForWrite(method, subject, request.body);
    if (!entry) return answer();

    const { familyId, userId } = member;
    const watchId = params.watchId?.toString();
    const write = async () => {
      const given = await lastValueFrom(answer());
      await this.log.record({ ...entry, familyId, userId, watchId });
      return given;
    };
    // An upload would hold a connection while it trickles in.
    return from(request.is('multipart') ? write() : this.db.atomically(write));
  }
}
