import { may } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { AlertsRepository } from '../../alerts/alerts.repository';
import type { AlertRow } from '../../alerts/alerts.tables';
import { asAlert } from '../../alerts/visibility';
import { Clock } from '../../config/clock';
import type { Member } from '../../families/member';
import { MembersService } from '../../families/members.service';
import { InvitesService } from '../../invites/invites.service';
import { WatchesService } from '../../watches/watches.service';
import { ZonesService } from '../../zones/zones.service';
import type { Sections } from './lazy-json';
import { MessageSections } from './message-sections';
import { pagesOf } from './pages';
import { WatchSections } from './watch-sections';

/** Each section asks the service behind its route, so it shows what the app would and no more. */
@Injectable()
export class FamilySections {
  constructor(
    private readonly members: MembersService,
    private readonly invites: InvitesService,
    private readonly zones: ZonesService,
    private readonly alerts: AlertsRepository,
    private readonly clock: Clock,
    private readonly watches: WatchesService,
    private readonly watch: WatchSections,
    private readonly messages: MessageSections,
  ) {}

  of(member: Member): Sections {
    return {
      // The file will travel, so even an admin's holds no other member's address.
      members: async () =>
        (await this.members.list(member)).map(({ email, ...shown }) => shown),
      invites: () => (may(member, 'manage') ? this.invites.list(member) : []),
      zones: () => this.zones.list(member),
      alerts: () => this.alertsOf(member),
      watches: async () =>
        (await this.watches.list(member)).map(watch => ({
          ...watch,
          ...this.watch.of(member, watch),
        })),
      threads: () => this.messages.threads(member),
    };
  }

  /** An emergency contact without location sees an SOS's place on its screen, but keeps no copy. */
  private async *alertsOf(member: Member) {
    const located = may(member, 'seeLocation');
    const pages = pagesOf<AlertRow>((limit, last) =>
      this.alerts.page(member, limit, last),
    );
    for await (const rows of pages)
      yield rows.map(row => asAlert(row, located, this.clock.now()));
  }
}
