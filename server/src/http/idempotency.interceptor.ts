import { isRecord, text, uuid } from '@mitaine/contract';
import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
  type RawBodyRequest,
} from '@nestjs/common';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { isWrite, type SignedRequest } from '../auth/caller';
import { Clock } from '../config/clock';
import { InjectSettings, type Settings } from '../config/settings';
import { keyedDigest } from '../crypto/digests';
import { Sealer } from '../crypto/sealer';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { Refusal } from './refusal';

const HEADER = 'Idempotency-Key';
const keyRule = text(200);

type Write = RawBodyRequest<SignedRequest>;

/** Commits a write together with its answer, and gives that answer to any repeat. */
@Injectable()
export class IdempotencyInterceptor implements NestInterceptor {
  constructor(
    private readonly db: Database,
    private readonly sealer: Sealer,
    private readonly clock: Clock,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = context.switchToHttp().getRequest<Write>();
    const key = request.get(HEADER);
    // An upload would hold a connection while it trickles in. Each is harmless to repeat by itself.
    const exempt = !isWrite(request) || request.is('multipart');
    if (!key || !request.user || exempt) return next.handle();

    const fault = keyRule.check(key);
    if (fault) throw new Refusal('invalid_input', { [HEADER]: fault });
    const { userId } = request.user;
    return from(
      this.db.atomically(() => this.once(userId, key, request, next)),
    );
  }

  private async once(
    userId: string,
    key: string,
    request: Write,
    next: CallHandler,
  ): Promise<unknown> {
    const fingerprint = keyedDigest(
      this.settings.JWT_SECRET,
      `${request.method} ${request.originalUrl} ${request.rawBody?.toString()}`,
    );
    await this.db.lock(`idempotency:${userId}:${key}`);
    const earlier = await this.db.query
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'answer'])
      .where('userId', '=', userId)
      .where('key', '=', key)
      .executeTakeFirst();
    if (earlier) {
      if (!earlier.fingerprint.equals(fingerprint)) {
        throw new Refusal('idempotency_mismatch');
      }
      return JSON.parse(this.sealer.open(earlier.answer).toString());
    }

    const answer: unknown = await lastValueFrom(next.handle());
    const mentioned = anyId(
      [request.params, isRecord(answer) ? answer : {}]
        .flatMap(fields => Object.values(fields))
        .filter((value): value is string => !uuid.check(value)),
    );
    await this.db.query
      .insertInto('idempotencyKeys')
      .columns([
        'userId',
        'key',
        'fingerprint',
        'answer',
        'createdAt',
        'familyId',
        'watchId',
      ])
      // From `users`, since the write may have deleted the account.
      .expression(({ selectFrom, val }) =>
        selectFrom('users')
          .where('id', '=', userId)
          .select([
            'id',
            val(key).as('key'),
            val(fingerprint).as('fingerprint'),
            val(this.sealer.seal(JSON.stringify(answer ?? null))).as('answer'),
            val(this.clock.now()).as('createdAt'),
            ...(['families', 'watches'] as const).map(table =>
              this.db.query
                .selectFrom(table)
                .select('id')
                .where('id', '=', mentioned)
                .limit(1)
                .as(table),
            ),
          ]),
      )
      .execute();
    return answer;
  }
}
