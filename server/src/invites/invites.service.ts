import {
  LIMITS,
  may,
  type ActivityAction,
  type Invite,
  type InviteDto,
  type MemberChangesDto,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { ActivityLog } from '../activity/activity-log';
import { Clock, later } from '../config/clock';
import { InjectSettings, type Settings } from '../config/settings';
import { randomToken, sha256 } from '../crypto/digests';
import { accessEnd, withAccess } from '../families/access-end';
import { accessOf, type Member } from '../families/member';
import { MemberHooks } from '../families/member-hooks';
import type { MemberRow } from '../families/members.repository';
import { MembersService } from '../families/members.service';
import { found, Refusal } from '../http/refusal';
import { RateLimits } from '../limits/rate-limits';
import { MailService } from '../mail/mail.service';
import { LiveEvents } from '../realtime/live-events';
import {
  InvitesRepository,
  type InviteRow,
  type NewInvite,
} from './invites.repository';
import { invitationMail } from './invites.texts';

type Draft = Omit<NewInvite, 'familyId' | 'tokenHash' | 'expiresAt'>;

const asInvite = (row: InviteRow): Invite => ({
  id: row.id,
  familyId: row.familyId,
  email: row.email,
  language: row.language,
  ...accessOf(row),
  status: 'invited',
  expiresAt: row.expiresAt.toISOString(),
  acceptedAt: row.acceptedAt?.toISOString() ?? null,
});

const withinAccess = (expiresAt: Date, { accessUntil }: Draft) =>
  accessUntil && accessUntil < expiresAt ? accessUntil : expiresAt;

/** The admins' side of invitations. */
@Injectable()
export class InvitesService {
  constructor(
    hooks: MemberHooks,
    private readonly invites: InvitesRepository,
    private readonly members: MembersService,
    private readonly rates: RateLimits,
    private readonly mail: MailService,
    private readonly activity: ActivityLog,
    private readonly events: LiveEvents,
    private readonly clock: Clock,
    @InjectSettings() private readonly settings: Settings,
  ) {
    hooks.beforeLeave(member => this.withdrawThoseOf(member));
    hooks.afterChange(async member => {
      if (!may(member, 'manage')) await this.withdrawThoseOf(member);
    });
  }

  async list({ familyId }: Member): Promise<Invite[]> {
    return (await this.invites.unused(familyId)).map(asInvite);
  }

  invite(admin: Member, form: InviteDto): Promise<Invite> {
    const draft = {
      canSeeLocation: false,
      isEmergencyContact: false,
      ...form,
      accessUntil: accessEnd(form.accessUntil, this.clock.now()),
    };
    return this.members.actAs(admin, 'manage', (by, everyone) =>
      this.send(draft, by, everyone),
    );
  }

  /** The link stays good. It becomes this admin's, so that what they grant goes when they do. */
  change(
    admin: Member,
    inviteId: string,
    changes: MemberChangesDto,
  ): Promise<Invite> {
    return this.members.actAs(admin, 'manage', async by => {
      const before = await this.findUnused(by, inviteId);
      const after = withAccess(before, changes, this.clock.now());
      const invite = {
        ...after,
        invitedBy: by.userId,
        expiresAt: withinAccess(before.expiresAt, after),
      };
      await this.invites.update(invite);
      await this.tell(by, 'invite_changed', invite);
      return asInvite(invite);
    });
  }

  /** Mails a new link, good for another week. The one before stops working. */
  resend(admin: Member, inviteId: string): Promise<Invite> {
    return this.members.actAs(admin, 'manage', async (by, everyone) => {
      const invite = await this.findUnused(by, inviteId);
      if (invite.accessUntil && invite.accessUntil <= this.clock.now()) {
        throw new Refusal('invite_expired');
      }
      return this.send(invite, by, everyone);
    });
  }

  cancel(admin: Member, inviteId: string): Promise<void> {
    return this.members.actAs(admin, 'manage', async by => {
      if (!(await this.invites.removeUnused(by.familyId, 'id', inviteId))) {
        throw new Refusal('not_found');
      }
      await this.tell(by, 'invite_cancelled');
    });
  }

  private async send(
    draft: Draft,
    by: MemberRow,
    everyone: MemberRow[],
  ): Promise<Invite> {
    const { familyId, userId } = by;
    await this.demandRoom(familyId, draft, everyone);
    await this.rates.spend('invitesPerFamily', familyId);

    const token = randomToken();
    const inAWeek = later(this.clock.now(), LIMITS.inviteLifeMs);
    const { email } = draft;
    await this.invites.removeUnused(familyId, 'email', email);
    const row = await this.invites.insert({
      ...draft,
      familyId,
      invitedBy: userId,
      tokenHash: sha256(token),
      expiresAt: withinAccess(inAWeek, draft),
    });
    const url = `${this.settings.PUBLIC_URL}/invite/${token}`;
    const letter = invitationMail({ ...row, inviterName: by.displayName }, url);
    await this.mail.send(email, letter, { familyId, userId });
    await this.tell(by, 'invite_sent', row);
    return asInvite(row);
  }

  private async findUnused({ familyId }: Member, inviteId: string) {
    const unused = await this.invites.unused(familyId);
    return found(unused.find(({ id }) => id === inviteId));
  }

  private async tell(
    { familyId, userId }: Member,
    action: ActivityAction,
    invite?: InviteRow,
  ): Promise<void> {
    const details = invite && accessOf(invite);
    await this.activity.record({ familyId, userId, action, details });
    this.events.listChanged(familyId, 'invites');
  }

  private async demandRoom(
    familyId: string,
    { id, email }: Draft,
    members: MemberRow[],
  ): Promise<void> {
    const open = (await this.invites.unused(familyId)).filter(
      other => other.id !== id && other.expiresAt > this.clock.now(),
    );
    if (members.some(member => member.email === email)) {
      throw new Refusal('already_member', { email: 'already_member' });
    }
    if (open.some(other => other.email === email)) {
      throw new Refusal('already_invited', { email: 'already_invited' });
    }
    if (members.length + open.length >= LIMITS.membersPerFamily) {
      throw new Refusal('member_limit');
    }
  }

  private async withdrawThoseOf({ familyId, userId }: Member): Promise<void> {
    if (await this.invites.removeUnused(familyId, 'invitedBy', userId)) {
      this.events.listChanged(familyId, 'invites');
    }
  }
}
