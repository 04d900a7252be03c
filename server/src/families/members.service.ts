import { isDeepStrictEqual } from 'node:util';
import {
  holdsForGood,
  isLastToHold,
  may,
  type FamilyMember,
  type MemberChangesDto,
  type Right,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { found, Refusal } from '../http/refusal';
import { Jobs } from '../jobs/jobs';
import type { Queue } from '../jobs/queue';
import { withAccess } from './access-end';
import { FamiliesRepository } from './families.repository';
import { accessOf, demand, type Member, type StoredAccess } from './member';
import { MemberHooks } from './member-hooks';
import { MemberNews, type MemberChange } from './member-news';
import {
  MembersRepository,
  type MemberRow,
  type Seat,
} from './members.repository';

/** The rights that someone in a family must always hold. */
const ALWAYS_HELD = [
  ['manage', 'last_admin'],
  ['receiveSos', 'last_emergency_contact'],
] as const;

const among = (members: MemberRow[], userId: string) =>
  members.find(member => member.userId === userId);

const shownTo = (reader: Member, row: MemberRow): FamilyMember => ({
  familyId: row.familyId,
  userId: row.userId,
  displayName: row.displayName,
  email:
    may(reader, 'manage') || reader.userId === row.userId ? row.email : null,
  ...accessOf(row),
  status: 'active',
  joinedAt: row.joinedAt.toISOString(),
});

function actionOf(before: MemberRow, after: MemberRow): MemberChange['action'] {
  if (before.role === after.role) return 'member_changed';
  return may(after, 'manage') ? 'member_promoted' : 'member_demoted';
}

/** Every way in which a membership begins, changes or ends. */
@Injectable()
export class MembersService {
  private readonly endings: Queue<Seat & { until: string }>;

  constructor(
    jobs: Jobs,
    private readonly families: FamiliesRepository,
    private readonly members: MembersRepository,
    private readonly hooks: MemberHooks,
    private readonly news: MemberNews,
    private readonly clock: Clock,
  ) {
    this.endings = jobs.define({
      name: 'access-end',
      handle: job => this.endAccess(job, new Date(job.until)),
    });
  }

  async list(reader: Member): Promise<FamilyMember[]> {
    const rows = await this.members.ofFamily(reader.familyId);
    return rows.map(row => shownTo(reader, row));
  }

  /** Runs `change` in the family's turn, if the caller did not lose `right` while waiting for it. */
  actAs<T>(
    caller: Seat,
    right: Right,
    change: (by: MemberRow, everyone: MemberRow[]) => Promise<T>,
  ): Promise<T> {
    return this.families.inTurn(caller.familyId, async () => {
      const everyone = await this.members.ofFamily(caller.familyId);
      return change(demand(among(everyone, caller.userId), right), everyone);
    });
  }

  /** Call it in the family's turn. */
  async admit(newcomer: Seat & StoredAccess, invitedBy: string): Promise<void> {
    await this.members.save(newcomer);
    const everyone = await this.members.ofFamily(newcomer.familyId);
    const member = found(among(everyone, newcomer.userId));
    await this.scheduleEnd(member);
    await this.hooks.run('afterChange', member);
    await this.news.tell({
      action: 'member_joined',
      member,
      by: among(everyone, invitedBy),
    });
  }

  change(
    admin: Seat,
    userId: string,
    changes: MemberChangesDto,
  ): Promise<FamilyMember> {
    return this.actAs(admin, 'manage', async (by, everyone) => {
      const before = found(among(everyone, userId));
      const after = withAccess(before, changes, this.clock.now());
      for (const [right, refusal] of ALWAYS_HELD) {
        if (
          isLastToHold(everyone, userId, right) &&
          !holdsForGood(after, right)
        ) {
          throw new Refusal(refusal);
        }
      }
      if (!isDeepStrictEqual(before, after))
        await this.amend(before, after, by);
      return shownTo(by, after);
    });
  }

  /** Does nothing to a member who already receives SOS. */
  async makeEmergencyContact(admin: Seat, userId: string): Promise<void> {
    await this.change(admin, userId, { isEmergencyContact: true });
  }

  /** Anyone may leave; only an admin removes another. */
  remove(caller: Seat, userId: string): Promise<void> {
    const leaving = caller.userId === userId;
    return this.actAs(caller, leaving ? 'belong' : 'manage', (by, everyone) => {
      const member = found(among(everyone, userId));
      if (isLastToHold(everyone, userId, 'manage'))
        throw new Refusal('last_admin');
      return this.dismiss({
        action: leaving ? 'member_left' : 'member_removed',
        member,
        by,
      });
    });
  }

  /** Does nothing if the member has gone, or if their access no longer ends then. */
  endAccess(seat: Seat, until: Date): Promise<void> {
    return this.families.inTurn(seat.familyId, async () => {
      const member = await this.members.findEndingAt(seat, until);
      if (member) await this.dismiss({ action: 'access_ended', member });
    });
  }

  private async amend(
    before: MemberRow,
    member: MemberRow,
    by?: MemberRow,
  ): Promise<void> {
    await this.members.save(member);
    if (!isDeepStrictEqual(before.accessUntil, member.accessUntil))
      await this.scheduleEnd(member);
    await this.news.tell({ action: actionOf(before, member), member, by });
    await this.hooks.run('afterChange', member);
  }

  private async dismiss(change: MemberChange): Promise<void> {
    await this.hooks.run('beforeLeave', change.member);
    await this.members.remove(change.member);
    const others = await this.members.ofFamily(change.member.familyId);
    const adminsTakeOver = !others.some(other =>
      holdsForGood(other, 'receiveSos'),
    );
    await this.news.tell({ ...change, adminsTakeOver });
    if (!adminsTakeOver) return;
    for (const admin of others.filter(other => may(other, 'manage'))) {
      await this.amend(admin, { ...admin, isEmergencyContact: true });
    }
  }

  private async scheduleEnd({
    familyId,
    userId,
    accessUntil,
  }: MemberRow): Promise<void> {
    if (!accessUntil) return;
    const until = accessUntil.toISOString();
    await this.endings.enqueue([{ familyId, userId, until }], accessUntil);
  }
}
