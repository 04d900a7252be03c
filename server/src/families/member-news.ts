import { may } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { ActivityLog } from '../activity/activity-log';
import { MailService } from '../mail/mail.service';
import { firstName } from '../push/push';
import { LiveEvents } from '../realtime/live-events';
import { PhoneSockets } from '../realtime/phone-sockets';
import { accessOf } from './member';
import { MembersRepository, type MemberRow } from './members.repository';
import { memberMail, type MailedAction } from './members.texts';

export interface MemberChange {
  action: MailedAction | 'member_changed';
  member: MemberRow;
  /** Absent when the server did it. */
  by?: MemberRow;
  /** The last emergency contact has gone. */
  adminsTakeOver?: boolean;
}

/** Carries a change of membership to the open sockets, the log and the admins' mail. */
@Injectable()
export class MemberNews {
  constructor(
    private readonly members: MembersRepository,
    private readonly sockets: PhoneSockets,
    private readonly events: LiveEvents,
    private readonly activity: ActivityLog,
    private readonly mail: MailService,
  ) {}

  async tell({
    action,
    member,
    by,
    adminsTakeOver,
  }: MemberChange): Promise<void> {
    const { familyId, userId } = member;
    this.sockets.changeRights({ familyId, userId });
    this.events.listChanged(familyId, 'members');
    await this.activity.record({
      familyId,
      userId: by?.userId ?? null,
      action,
      memberId: userId,
      details: accessOf(member),
    });
    if (action === 'member_changed') return;

    const admins = (await this.members.ofFamily(familyId)).filter(
      other => may(other, 'manage') && other.userId !== userId,
    );
    // No admin is put out, or down, without hearing of it.
    if (may(member, 'manage') || action === 'member_demoted')
      admins.push(member);
    const names = {
      name: firstName(member.displayName),
      by: firstName(by?.displayName ?? ''),
    };
    for (const { email, language, userId: readerId } of admins) {
      const letter = memberMail(language, action, names, adminsTakeOver);
      await this.mail.send(email, letter, { familyId, userId: readerId });
    }
  }
}
