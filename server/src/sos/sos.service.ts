import { LIMITS, may, SECOND, sosStartMs } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { AlertsService } from '../alerts/alerts.service';
import { wordsOf } from '../alerts/words';
import { Clock, later } from '../config/clock';
import { Database } from '../database/database';
import type { Member } from '../families/member';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import { SingleFile } from '../jobs/single-file';
import { MailService } from '../mail/mail.service';
import {
  FrameRefusal,
  type Frame,
  type PairedWatch,
} from '../watch-link/frame';
import { FrameRoutes } from '../watch-link/frame-routes';
import { readPress } from './press';
import { SosHooks, type RaisedSos } from './sos-hooks';
import { SosRepository } from './sos.repository';
import { sosMail } from './sos.texts';

type FollowUp = RaisedSos & { startMs: number };
type Repeat = RaisedSos & { repeat: number };

const receivesSos = (member: Member) => may(member, 'receiveSos');

/** The way of an SOS. Its ack means that the alert, its pushes and its later jobs are committed. */
@Injectable()
export class SosService {
  private readonly repeats: Queue<Repeat>;
  private readonly followUps: Queue<FollowUp>;
  private readonly lines = new WeakMap<PairedWatch, SingleFile>();

  constructor(
    jobs: Jobs,
    frames: FrameRoutes,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly alerts: AlertsService,
    private readonly repository: SosRepository,
    private readonly mail: MailService,
    private readonly hooks: SosHooks,
  ) {
    this.repeats = jobs.define({
      name: 'sos-repeat',
      urgent: true,
      timeoutMs: 5 * SECOND,
      retryEveryMs: SECOND,
      handle: job => db.atomically(() => this.repeat(job)),
    });
    this.followUps = jobs.define({
      name: 'sos-follow-up',
      timeoutMs: 5 * SECOND,
      retryEveryMs: SECOND,
      handle: job => this.followUp(job),
    });
    frames.on('sos', 'urgent', (watch, frame) =>
      this.lineOf(watch).run(() =>
        db.urgently(() => db.atomically(() => this.raise(watch, frame))),
      ),
    );
  }

  /** A link's presses keep their order, and a stuck button takes one connection, not all. */
  private lineOf(watch: PairedWatch): SingleFile {
    const line = this.lines.get(watch) ?? new SingleFile(2 * SECOND);
    this.lines.set(watch, line);
    return line;
  }

  /** Waits for no lock that a batch of fixes or a change to the family holds. */
  private async raise(watch: PairedWatch, frame: Frame): Promise<void> {
    const { watchId, familyId } = watch;
    const [last, members] = await Promise.all([
      this.repository.lastReport(watchId),
      this.alerts.recipients([familyId]),
    ]);
    if (!last) throw new FrameRefusal('not_paired');
    const now = this.clock.now();
    const { lastKnown, ...press } = readPress(frame, last.lastPosition, now);
    const details = {
      lastKnown,
      battery: last.battery ?? undefined,
      alertedCount: members.filter(receivesSos).length,
    };

    const [sos] = await this.alerts.raise(
      [{ type: 'sos', familyId, watchId, details, ...press }],
      members,
    );
    if (!sos) return;
    const raised = { alertId: sos.id, watchId, familyId };
    const startMs = sosStartMs(sos);
    await Promise.all([
      this.repository.markWatch(watchId, new Date(startMs), 'skip'),
      this.schedule({ ...raised, repeat: 1 }),
      this.followUps.enqueue([{ ...raised, startMs }]),
    ]);
  }

  /** Each repeat schedules the next, so that they stay apart after an outage. */
  private async repeat(job: Repeat): Promise<void> {
    const sos = await this.repository.claimRepeat(job.alertId, job.repeat);
    if (!sos) return;
    await this.alerts.push([sos]);
    if (job.repeat < LIMITS.sosRepeats) {
      await this.schedule({ ...job, repeat: job.repeat + 1 });
    }
  }

  private schedule(job: Repeat): Promise<void> {
    const at = later(this.clock.now(), LIMITS.sosRepeatEveryMs);
    return this.repeats.enqueue([job], at);
  }

  /** Each step commits by itself, so that a hook that fails holds back no mail. */
  private async followUp({ startMs, ...raised }: FollowUp): Promise<void> {
    await this.db.atomically(() => this.mailContacts(raised));
    await this.repository.markWatch(raised.watchId, new Date(startMs), 'wait');
    await this.db.atomically(() => this.hooks.run(raised));
  }

  private async mailContacts(raised: RaisedSos): Promise<void> {
    const { alertId, watchId, familyId } = raised;
    const sos = await this.repository.claimMail(alertId);
    if (!sos) return;
    const members = await this.alerts.recipients([familyId]);
    for (const { userId, email, language } of members.filter(receivesSos)) {
      const letter = sosMail(language, wordsOf(sos, language, sos.createdAt));
      await this.mail.send(email, letter, { userId, familyId, watchId });
    }
  }
}
