import type { WatchFrameType } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { RateLimits } from '../limits/rate-limits';
import { FrameRefusal, requireId, type Frame, type PairedWatch } from './frame';
import type { Link } from './link';
import { refuseAsFrame } from './refuse-as-frame';

/**
 * - `inTurn`: after the watch's earlier `inTurn` frames are done.
 * - `counted`: in turn, and within the watch's rate. For frames that each leave a row.
 * - `atOnce`: as it is read, for a handler that keeps its own order.
 * - `urgent`: as it is read, and even with no valid id.
 */
type Pace = 'inTurn' | 'counted' | 'atOnce' | 'urgent';

interface Route {
  pace: Pace;
  handle: (link: Link, frame: Frame) => Promise<unknown>;
}

/** Hands each frame to the handler for its type. The frame is acknowledged when that resolves. */
@Injectable()
export class FrameRoutes {
  private readonly routes = new Map<unknown, Route>();

  constructor(private readonly limits: RateLimits) {}

  get frameTypes(): unknown[] {
    return [...this.routes.keys()];
  }

  /** Declares a frame that only a paired watch may send. Call it from a constructor. */
  on(
    type: WatchFrameType,
    pace: Pace,
    handle: (watch: PairedWatch, frame: Frame) => Promise<unknown>,
  ): void {
    this.routes.set(type, {
      pace,
      handle({ watch }, frame) {
        if (!watch) throw new FrameRefusal('not_paired');
        return handle(watch, frame);
      },
    });
  }

  /** Declares a frame that an unpaired watch may send too. */
  onFromAnyWatch(
    type: WatchFrameType,
    handle: (imei: string, frame: Frame) => Promise<unknown>,
  ): void {
    this.routes.set(type, {
      pace: 'counted',
      handle: ({ imei }, frame) => handle(imei, frame),
    });
  }

  dispatch(link: Link, frame: Frame): Promise<unknown> {
    const route = this.routes.get(frame.type);
    if (route?.pace !== 'urgent') requireId(frame);
    if (!route) throw new FrameRefusal('unknown_type');
    const { pace, handle } = route;
    if (pace === 'atOnce' || pace === 'urgent') return handle(link, frame);
    return link.inTurn(async () => {
      if (pace === 'counted') {
        await this.limits
          .spendWrite(link.imei, String(frame.type))
          .catch(refuseAsFrame('rate_limited'));
      }
      return handle(link, frame);
    });
  }
}
