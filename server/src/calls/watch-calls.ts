import {
  CallMemberDto,
  CallRefDto,
  CallSignalDto,
  HangUpDto,
  type CallWatchFrames,
  type DtoClass,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { anyId } from '../database/sql';
import { Refusal } from '../http/refusal';
import { fieldsOf, type PairedWatch } from '../watch-link/frame';
import { FrameRoutes } from '../watch-link/frame-routes';
import { HandledFrames } from '../watch-link/handled-frames';
import { refuseAsFrame } from '../watch-link/refuse-as-frame';
import { WatchLinks, type Addressed } from '../watch-link/watch-links';
import { CallAnnouncer } from './call-announcer';
import type { Party } from './call-rules';
import { CallsRepository } from './calls.repository';
import { CallsService } from './calls.service';

/** A call's frames on the watch link. */
@Injectable()
export class WatchCalls {
  constructor(
    links: WatchLinks,
    service: CallsService,
    private readonly routes: FrameRoutes,
    private readonly handled: HandledFrames,
    private readonly db: Database,
    private readonly calls: CallsRepository,
    private readonly announcer: CallAnnouncer,
  ) {
    this.once('call.ring', CallMemberDto, (watch, { to, media }) =>
      service.ring(watch, { watchId: watch.watchId, userId: to, media }),
    );
    this.once('call.accept', CallRefDto, (watch, body) =>
      service.accept(watch, body),
    );
    this.once('call.alive', CallRefDto, async (watch, body) => {
      const { endedAt } = await service.hear(watch, body);
      if (endedAt) throw new Refusal('wrong_call_state');
    });
    this.once('call.signal', CallSignalDto, (watch, body) =>
      service.signal(watch, body),
    );
    this.once('call.end', HangUpDto, (watch, body) =>
      service.hangUp(watch, body),
    );
    links.catchUp(watches => this.openCallsOf(watches));
  }

  /** Declares a frame that has no second effect when it is sent again. */
  private once<Type extends keyof CallWatchFrames>(
    type: Type,
    Dto: DtoClass<CallWatchFrames[Type]>,
    handle: (
      watch: Party & { side: 'watch' },
      body: CallWatchFrames[Type],
    ) => Promise<unknown>,
  ): void {
    this.routes.on(type, 'counted', async ({ imei, watchId }, frame) => {
      const body = fieldsOf(frame, Dto);
      await this.db
        .atomically(async () => {
          const [isNew] = await this.handled.keepNew([
            { imei, frameId: frame.id },
          ]);
          if (isNew) await handle({ side: 'watch', watchId }, body);
        })
        .catch(refuseAsFrame('call_not_allowed'));
    });
  }

  private async openCallsOf(watches: PairedWatch[]): Promise<Addressed[]> {
    const open = await this.calls
      .open()
      .where('watchId', '=', anyId(watches.map(({ watchId }) => watchId)))
      .execute();
    return open.map(row => [
      row.watchId,
      {
        type: row.state === 'active' ? 'call.check' : 'call.ring',
        call: this.announcer.sessionOf(row),
      },
    ]);
  }
}
