import type { WatchFrameType } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { FrameRefusal, requireId, type Frame, type PairedWatch } from './frame';
import type { Link } from './link';

/**
 * - `inTurn`: after the watch's earlier `inTurn` frames are done.
 * - `atOnce`: as it is read, for a handler that keeps its own order.
 * - `urgent`: as it is read, and even with no valid id.
 */
type Pace = 'inTurn' | 'atOnce' | 'urgent';

interface Route {
  pace: Pace;
  handle: (link: Link, frame: Frame) => Promise<unknown>;
}

/** Hands each frame to the handler for its type. The frame is acknowledged when that resolves. */
@Injectable()
export class FrameRoutes {
  private readonly routes = new Map<unknown, Route>();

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
      pace: 'inTurn',
      handle: ({ imei }, frame) => handle(imei, frame),
    });
  }

  dispatch(link: Link, frame: Frame): Promise<unknown> {
    const route = this.routes.get(frame.type);
    if (route?.pace !== 'urgent') requireId(frame);
    if (!route) throw new FrameRefusal('unknown_type');
    return route.pace === 'inTurn'
      ? link.inTurn(() => route.handle(link, frame))
      : route.handle(link, frame);
  }
}
