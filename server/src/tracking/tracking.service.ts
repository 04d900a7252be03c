import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Batcher } from '../database/batcher';
import { FrameRefusal } from '../watch-link/frame';
import { FrameRoutes } from '../watch-link/frame-routes';
import { Handshakes } from '../watch-link/handshakes';
import { BatchWriter } from './batch-writer';
import { readReport, type Received, type Report } from './report';

/** While PostgreSQL writes one lane's batch, this process prepares another's. */
const LANES = 3;
/** Only backlogs fill it. A larger one would keep an SOS waiting for the event loop. */
const BATCH_SIZE = 300;

const isReport = (read: Report | FrameRefusal): read is Report =>
  !(read instanceof FrameRefusal);

/**
 * Takes in what watches report. A watch keeps to one lane, so its reports keep their
 * order. They are checked only in their turn, so an SOS behind backlogs is soon read.
 */
@Injectable()
export class TrackingService {
  private readonly lanes: Batcher<Received>[] = [];

  constructor(
    frames: FrameRoutes,
    clock: Clock,
    private readonly writer: BatchWriter,
    private readonly handshakes: Handshakes,
  ) {
    for (const type of ['position', 'status'] as const) {
      frames.on(type, 'atOnce', (watch, frame) =>
        this.laneOf(watch.watchId).add({ watch, frame, at: clock.now() }),
      );
    }
  }

  private laneOf(watchId: string): Batcher<Received> {
    const index = parseInt(watchId.slice(-4), 16) % LANES;
    return (this.lanes[index] ??= new Batcher<Received>(
      batch => this.write(batch),
      BATCH_SIZE,
    ));
  }

  private async write(batch: Received[]) {
    if (batch.length === BATCH_SIZE) await this.handshakes.giveWay();
    const read = batch.map(readReport);
    const refusals = await this.writer.write(read.filter(isReport));
    return read.map(one => (isReport(one) ? refusals.get(one) : one));
  }
}
