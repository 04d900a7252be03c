import { randomUUID } from 'node:crypto';
import {
  PositionFrameDto,
  StatusFrameDto,
  type Position,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Batcher } from '../database/batcher';
import {
  fieldsOf,
  FrameRefusal,
  type Frame,
  type PairedWatch,
} from '../watch-link/frame';
import { FrameRoutes } from '../watch-link/frame-routes';
import { BatchWriter, type Report } from './batch-writer';
import { inUtc, isoTimeOf } from './iso-times';
import { implausibility } from './plausibility';

/** While PostgreSQL writes one lane's batch, this process prepares another's. */
const LANES = 3;
/** Only backlogs fill it. A larger one would keep an SOS waiting for the event loop. */
const BATCH_SIZE = 500;

/** Takes in what watches report. A watch keeps to one lane, so its reports keep their order. */
@Injectable()
export class TrackingService {
  private readonly lanes: Batcher<Report>[] = [];

  constructor(
    frames: FrameRoutes,
    private readonly writer: BatchWriter,
    private readonly clock: Clock,
  ) {
    frames.on('position', 'atOnce', (watch, frame) => {
      const fix = fieldsOf(frame, PositionFrameDto);
      const position = this.positionOf(watch, fix);
      return this.report(watch, frame, fix.battery ?? undefined, position);
    });
    frames.on('status', 'atOnce', (watch, frame) =>
      this.report(watch, frame, fieldsOf(frame, StatusFrameDto).battery),
    );
  }

  private positionOf(
    { watchId }: PairedWatch,
    fix: PositionFrameDto,
  ): Position {
    const now = this.clock.now();
    const fault = implausibility(fix, now.getTime());
    if (fault) throw new FrameRefusal(fault);
    return {
      id: randomUUID(),
      watchId,
      lat: fix.lat,
      lng: fix.lng,
      accuracyM: Math.ceil(fix.accuracyM),
      source: fix.source,
      recordedAt: inUtc(fix.recordedAt),
      receivedAt: isoTimeOf(now),
    };
  }

  private report(
    { watchId, imei }: PairedWatch,
    { id: frameId }: Frame,
    battery?: number,
    position?: Position,
  ): Promise<void> {
    const report = { watchId, imei, frameId, position, battery };
    return this.laneOf(watchId).add(report);
  }

  private laneOf(watchId: string): Batcher<Report> {
    const index = parseInt(watchId.slice(-4), 16) % LANES;
    return (this.lanes[index] ??= new Batcher<Report>(
      reports => this.writer.write(reports),
      BATCH_SIZE,
    ));
  }
}
