import { DAY } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import type { MemberRow } from '../../families/members.repository';
import { MailService } from '../../mail/mail.service';
import { firstName } from '../../push/push';
import { PushService } from '../../push/push.service';
import type { WatchRow } from '../../watches/watches.repository';
import { farewellMail, farewellPush, type Farewell } from './farewells.texts';

/** Who takes which watches away from which members. */
export interface Parting {
  by: MemberRow;
  everyone: MemberRow[];
  watches: WatchRow[];
}

/** Tells every member, by push and by mail, that an SOS will no longer reach them. */
@Injectable()
export class Farewells {
  constructor(
    private readonly pushes: PushService,
    private readonly mail: MailService,
  ) {}

  /** Its jobs name only their readers, so they outlive the watch and the family. */
  async send(
    type: Farewell,
    { by, everyone, watches }: Parting,
  ): Promise<void> {
    const names = {
      by: firstName(by.displayName),
      children: watches.map(({ childName }) => childName),
    };
    await this.pushes.send([
      {
        to: { right: 'belong' },
        data: { type, familyId: by.familyId },
        text: language => farewellPush(language, type, names),
        tone: 'alert',
        lifeMs: 7 * DAY,
        outlivesFamily: true,
      },
    ]);
    for (const { email, language, userId } of everyone) {
      await this.mail.send(email, farewellMail(language, type, names), {
        userId,
      });
    }
  }
}
