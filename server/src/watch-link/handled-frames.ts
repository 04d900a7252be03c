import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';

interface FrameKey {
  imei: string;
  frameId: string;
}

const keyOf = ({ imei, frameId }: FrameKey) => `${imei} ${frameId}`;

/** Remembers the frames whose effect does not itself show that it has happened. */
@Injectable()
export class HandledFrames {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Those never seen before. Call it in the transaction that gives them their effect. */
  async keepNew<T extends FrameKey>(frames: T[]): Promise<T[]> {
    if (frames.length === 0) return [];
    const handledAt = this.clock.now();
    const inserted = await this.db.query
      .insertInto('handledFrames')
      .values(frames.map(({ imei, frameId }) => ({ imei, frameId, handledAt })))
      .onConflict(conflict => conflict.doNothing())
      .returning(['imei', 'frameId'])
      .execute();
    const unclaimed = new Set(inserted.map(keyOf));
    return frames.filter(frame => unclaimed.delete(keyOf(frame)));
  }
}
