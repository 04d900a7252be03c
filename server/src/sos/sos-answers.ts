import type { Alert } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { AlertFeed } from '../alerts/alert-feed';
import { AlertsRepository } from '../alerts/alerts.repository';
import { AlertsService } from '../alerts/alerts.service';
import type { AlertRow } from '../alerts/alerts.tables';
import { CommandsService } from '../commands/commands.service';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import type { Member } from '../families/member';
import { Refusal } from '../http/refusal';
import { PushService } from '../push/push.service';
import { SosRepository } from './sos.repository';
import { acknowledgedPush } from './sos.texts';

/** Records who first acknowledged an SOS, and tells the others and the child. */
@Injectable()
export class SosAnswers {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly alerts: AlertsService,
    private readonly stored: AlertsRepository,
    private readonly feed: AlertFeed,
    private readonly repository: SosRepository,
    private readonly commands: CommandsService,
    private readonly pushes: PushService,
  ) {}

  /** Whoever comes second changes nothing, and is answered who was first. */
  acknowledge(member: Member, alertId: string): Promise<Alert> {
    return this.db.atomically(async () => {
      const sos = await this.stored.find(member, alertId);
      if (sos?.type !== 'sos') throw new Refusal('not_found');
      await this.db.lock(`sos-answers:${sos.watchId}`);
      const closed = await this.repository.acknowledgeThrough(
        sos,
        member.userId,
        this.clock.now(),
      );
      await this.alerts.announce('alert.changed', closed);
      const answered = closed.find(({ id }) => id === alertId);
      if (answered) await this.tellWho(answered, member);
      return this.feed.one(member, alertId);
    });
  }

  private async tellWho(sos: AlertRow, by: Member): Promise<void> {
    const { familyId, watchId, childName, id: alertId } = sos;
    const byName = sos.acknowledgedByName ?? '';
    const stillOpen = await this.stored.openSos(by);
    const hasNewer = stillOpen.some(open => open.watchId === watchId);
    await this.pushes.send([
      {
        to: { right: 'receiveSos', except: by.userId },
        data: { type: 'sos_acknowledged', familyId, watchId, alertId },
        text: language =>
          acknowledgedPush(language, { byName, childName, hasNewer }),
        tone: 'alert',
      },
    ]);
    await this.commands.request([watchId], 'sosAcknowledged', {
      byName,
      pressedAt: sos.occurredAt.toISOString(),
    });
  }
}
