import type { Alert, AlertSummary, FeedPageDto } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import type { Member } from '../families/member';
import { found } from '../http/refusal';
import { LiveEvents } from '../realtime/live-events';
import { AlertsRepository } from './alerts.repository';
import { alertFor } from './visibility';

const PAGE_LENGTH = 50;

/** A family's alerts as one member may read them. */
@Injectable()
export class AlertFeed {
  constructor(
    private readonly clock: Clock,
    private readonly alerts: AlertsRepository,
    private readonly events: LiveEvents,
  ) {}

  async page(
    member: Member,
    { before, limit = PAGE_LENGTH }: FeedPageDto,
  ): Promise<Alert[]> {
    const last = before ? await this.alerts.find(member, before) : undefined;
    // The last one shown has expired since, and so has all that is older.
    if (before && !last) return [];
    const rows = await this.alerts.page(member, limit, last);
    return rows.map(row => alertFor(member, row, this.clock.now()));
  }

  async one(member: Member, id: string): Promise<Alert> {
    const row = found(await this.alerts.find(member, id));
    return alertFor(member, row, this.clock.now());
  }

  async summary(member: Member): Promise<AlertSummary> {
    const unread = await this.alerts.countUnread(member);
    const open = await this.alerts.openSos(member);
    const openSos = open.map(row => alertFor(member, row, this.clock.now()));
    return { unread, openSos };
  }

  async markRead(member: Member): Promise<void> {
    await this.alerts.markRead(member);
    const { userId, familyId } = member;
    this.events.toUsers([userId], 'alerts.read', { familyId });
  }
}
