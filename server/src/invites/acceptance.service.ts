import type { InviteOffer, Membership } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { sha256 } from '../crypto/digests';
import { FamiliesRepository } from '../families/families.repository';
import { accessOf } from '../families/member';
import { MembersService } from '../families/members.service';
import { found, Refusal } from '../http/refusal';
import { LiveEvents } from '../realtime/live-events';
import { UsersRepository } from '../users/users.repository';
import { InvitesRepository } from './invites.repository';

/** The invitee's side of an invitation. */
@Injectable()
export class AcceptanceService {
  constructor(
    private readonly invites: InvitesRepository,
    private readonly families: FamiliesRepository,
    private readonly members: MembersService,
    private readonly users: UsersRepository,
    private readonly events: LiveEvents,
    private readonly clock: Clock,
  ) {}

  /** The open invitation behind a link, or why there is none. */
  async lookUp(token: string) {
    const row = await this.invites.findByToken(sha256(token));
    if (!row) return { fault: 'unknown_invite' } as const;
    const { invitedBy, inviterName, language } = row;
    if (!invitedBy || !inviterName)
      return { fault: 'invite_used', language } as const;
    if (row.expiresAt <= this.clock.now())
      return { fault: 'invite_expired', language } as const;
    return { invite: { ...row, invitedBy, inviterName } };
  }

  async check(userId: string, token: string): Promise<InviteOffer> {
    const invite = await this.openTo(userId, token);
    return { inviterName: invite.inviterName, ...accessOf(invite) };
  }

  async accept(userId: string, token: string): Promise<Membership> {
    const { familyId } = await this.open(token);
    return this.families.inTurn(familyId, async () => {
      // It may have been used or cancelled while we waited for the turn.
      const invite = await this.openTo(userId, token);
      await this.invites.markUsed(invite.id, userId, this.clock.now());
      await this.members.admit({ ...invite, userId }, invite.invitedBy);
      this.events.listChanged(familyId, 'invites');
      const memberships = await this.families.membershipsOf(userId);
      return found(memberships.find(one => one.familyId === familyId));
    });
  }

  private async open(token: string) {
    const { invite, fault } = await this.lookUp(token);
    if (fault) throw new Refusal(fault);
    return invite;
  }

  private async openTo(userId: string, token: string) {
    const invite = await this.open(token);
    if (!(await this.users.holdAddress(userId, invite.email))) {
      throw new Refusal('wrong_account');
    }
    if (await this.families.findMember(invite.familyId, userId)) {
      throw new Refusal('already_member');
    }
    return invite;
  }
}
