import type { IsoTime } from '@mitaine/contract';
import { Inject, Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { FrameRefusal, type PairedWatch } from '../watch-link/frame';
import { HandledFrames } from '../watch-link/handled-frames';
import { spendQuota } from './quota';
import type { Report } from './report';
import { extend, type Track, type TrackStep } from './track';
import { TrackingRepository } from './tracking.repository';

export const TRACK_STEPS = Symbol('track steps');

/** Why the report is refused, if it is. */
function admit(track: Track | undefined, now: Date): FrameRefusal | undefined {
  if (!track) return new FrameRefusal('not_paired');
  const quota = spendQuota(track.memory.quota, now.getTime());
  if (!quota) return new FrameRefusal('rate_limited');
  track.memory.quota = quota;
  return undefined;
}

/** The watches with a fix that is no newer than the one before. Only those can have sent a duplicate. */
function outOfOrder(reports: Report[], tracks: Map<string, Track>) {
  const watchIds = new Set<string>();
  const latest = new Map<string, IsoTime>();
  for (const { watchId, position } of reports) {
    if (!position) continue;
    const before = latest.get(watchId) ?? tracks.get(watchId)?.newestAt;
    if (before && position.recordedAt <= before) watchIds.add(watchId);
    latest.set(watchId, position.recordedAt);
  }
  return watchIds;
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

  /** Answers those that it refused. */
  async write(reports: Report[]): Promise<Map<Report, FrameRefusal>> {
    if (reports.length === 0) return new Map();
    const watches = [
      ...new Map(
        reports.map(({ watchId, sender }) => [watchId, sender]),
      ).values(),
    ];
    const attempt = () =>
      this.db.atomically(() => this.follow(reports, watches));
    // Tracks at hand may prove outdated. The second attempt reads them.
    return this.repository.hasAtHand(watches)
      ? attempt().catch(attempt)
      : attempt();
  }

  private async follow(reports: Report[], watches: PairedWatch[]) {
    const trackOf = await this.repository.lockTracks(watches);
    const now = this.clock.now();
    const refusals = new Map<Report, FrameRefusal>();
    const admitted: Report[] = [];
    for (const report of reports) {
      const refusal = admit(trackOf.get(report.watchId), now);
      if (refusal) refusals.set(report, refusal);
      else admitted.push(report);
    }

    for (const report of await this.keepNew(admitted, trackOf)) {
      const track = trackOf.get(report.watchId);
      if (track) extend(track, report.position, report.battery);
    }
    const tracks = [...trackOf.values()];
    for (const step of this.steps) await step.follow(tracks);
    await this.repository.saveTracks(watches, trackOf, now);
    return refusals;
  }

  /** A fix is known by its time and place; a status has only its frame's id. */
  private async keepNew(reports: Report[], tracks: Map<string, Track>) {
    const doubted = outOfOrder(reports, tracks);
    const newPositionIds = await this.repository.insertPositions(
      reports
        .filter(({ watchId }) => doubted.has(watchId))
        .flatMap(({ position }) => position ?? []),
    );
    const newStatuses = new Set(
      await this.handled.keepNew(reports.filter(({ position }) => !position)),
    );
    return reports.filter(report =>
      report.position
        ? !doubted.has(report.watchId) || newPositionIds.has(report.position.id)
        : newStatuses.has(report),
    );
  }
}
