import { randomUUID } from 'node:crypto';
import { LIMITS, may, type SosPractice } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { AlertsRepository } from '../alerts/alerts.repository';
import { Clock, later } from '../config/clock';
import type { Member } from '../families/member';
import type { MemberRow } from '../families/members.repository';
import { MembersService } from '../families/members.service';
import { found, Refusal } from '../http/refusal';
import { RateLimits } from '../limits/rate-limits';
import { MailService } from '../mail/mail.service';
import { firstName } from '../push/push';
import { PushService } from '../push/push.service';
import { Database } from '../database/database';
import { LiveEvents } from '../realtime/live-events';
import { SosHooks } from '../sos/sos-hooks';
import { PracticeRepository } from './practice.repository';
import { practiceMail, practicePush } from './practice.texts';

/** Never a real SOS's key, or it would replace that push. */
const collapseKeyOf = (familyId: string) => `practice:${familyId}`;

/** A practice takes an SOS's queue, channel, sound and mail, and touches none of its records. */
@Injectable()
export class PracticeService {
  constructor(
    hooks: SosHooks,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly practices: PracticeRepository,
    private readonly members: MembersService,
    private readonly alerts: AlertsRepository,
    private readonly rates: RateLimits,
    private readonly pushes: PushService,
    private readonly mail: MailService,
    private readonly events: LiveEvents,
  ) {
    hooks.afterSos(({ familyId }) => this.callOff(familyId));
  }

  latest(familyId: string): Promise<SosPractice | undefined> {
    const since = later(this.clock.now(), -LIMITS.alertLifeMs);
    return this.practices.find(familyId, since);
  }

  start(admin: Member): Promise<SosPractice> {
    const { familyId } = admin;
    return this.members.actAs(admin, 'manage', async (by, everyone) => {
      await this.takeTurn(familyId);
      if ((await this.alerts.openSos(by)).length > 0)
        throw new Refusal('sos_open');
      await this.rates.spend('practicesPerFamily', familyId);

      const recipients = everyone.filter(one => may(one, 'receiveSos'));
      const startedAt = this.clock.now();
      const practice = {
        id: randomUUID(),
        familyId,
        startedBy: by.userId,
        startedAt,
        endsAt: later(startedAt, LIMITS.practiceMs),
        confirmedAt: null,
      };
      await this.practices.replace(
        familyId,
        recipients.map(({ userId }) => ({ ...practice, userId })),
      );
      await this.alert(recipients, by);
      this.announce(familyId);
      return found(await this.latest(familyId));
    });
  }

  async confirm(member: Member, practiceId: string): Promise<SosPractice> {
    found(await this.practices.confirm(member, practiceId, this.clock.now()));
    this.announce(member.familyId);
    return found(await this.latest(member.familyId));
  }

  private async alert(recipients: MemberRow[], by: MemberRow): Promise<void> {
    const { familyId } = by;
    const byName = firstName(by.displayName);
    await this.pushes.send([
      {
        to: { right: 'receiveSos' },
        data: { type: 'sos_test', familyId },
        text: language => practicePush(language, byName),
        tone: 'sos',
        collapseKey: collapseKeyOf(familyId),
        // A phone that comes back in the night must not sound for a practice.
        lifeMs: LIMITS.sosWindowMs,
      },
    ]);
    for (const { email, language, userId } of recipients) {
      const letter = practiceMail(language, byName);
      await this.mail.send(email, letter, { familyId, userId });
    }
  }

  /** "This is only a test" must not reach a phone behind a real SOS. */
  private async callOff(familyId: string): Promise<void> {
    await this.takeTurn(familyId);
    if (!(await this.practices.end(familyId, this.clock.now()))) return;
    await this.pushes.withdrawUrgent(familyId, collapseKeyOf(familyId));
    this.announce(familyId);
  }

  /** A practice that starts as an SOS arrives is either refused or called off. */
  private takeTurn(familyId: string): Promise<void> {
    return this.db.lock(collapseKeyOf(familyId));
  }

  private announce(familyId: string): void {
    this.events.listChanged(familyId, 'sos-test');
  }
}
