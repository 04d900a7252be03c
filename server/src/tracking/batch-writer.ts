import type { FrameErrorCode, Position } from '@mitaine/contract';
import { Inject, Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { HandledFrames } from '../watch-link/handled-frames';
import { spendQuota } from './quota';
import { extend, type Track, type TrackStep } from './track';
import { TrackingRepository } from './tracking.repository';

export const TRACK_STEPS = Symbol('track steps');

/** One `position` or `status` frame, checked and waiting to be written. */
export interface Report {
  watchId: string;
  imei: string;
  frameId: string;
  position?: Position;
  battery?: number;
}

/** Why a report was refused, if it was. */
export type Verdict = FrameErrorCode | undefined;

function admit(track: Track | undefined, now: Date): Verdict {
  if (!track) return 'not_paired';
  const quota = spendQuota(track.memory.quota, now.getTime());
  if (!quota) return 'rate_limited';
  track.memory.quota = quota;
  return undefined;
}

/** Writes a batch of reports, and all that follows from them, in one transaction. */
@Injectable()
export class BatchWriter {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly repository: TrackingRepository,
    private readonly handled: HandledFrames,
    @Inject(TRACK_STEPS) private readonly steps: TrackStep[],
  ) {}

  write(reports: Report[]): Promise<Verdict[]> {
    return this.db.atomically(async () => {
      const tracks = await this.repository.lockTracks(
        reports.map(({ watchId }) => watchId),
      );
      const trackOf = new Map(tracks.map(track => [track.watchId, track]));
      const now = this.clock.now();
      const verdicts = reports.map(report =>
        admit(trackOf.get(report.watchId), now),
      );

      const admitted = reports.filter((_, index) => !verdicts[index]);
      for (const report of await this.storeNew(admitted)) {
        const track = trackOf.get(report.watchId);
        if (track) extend(track, report.position, report.battery);
      }
      for (const step of this.steps) await step.follow(tracks);
      await this.repository.saveTracks(tracks, now);
      return verdicts;
    });
  }

  /** A fix is known by its time and place; a status has only its frame's id. */
  private async storeNew(reports: Report[]): Promise<Report[]> {
    const newPositionIds = await this.repository.insertPositions(
      reports.flatMap(({ position }) => position ?? []),
    );
    const newStatuses = new Set(
      await this.handled.keepNew(reports.filter(({ position }) => !position)),
    );
    return reports.filter(report =>
      report.position
        ? newPositionIds.has(report.position.id)
        : newStatuses.has(report),
    );
  }
}
