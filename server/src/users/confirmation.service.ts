import { Injectable } from '@nestjs/common';
import { InjectSettings, type Settings } from '../config/settings';
import { randomToken, sha256 } from '../crypto/digests';
import { Database } from '../database/database';
import { found } from '../http/refusal';
import { RateLimits } from '../limits/rate-limits';
import { MailService } from '../mail/mail.service';
import { LiveEvents } from '../realtime/live-events';
import { confirmationMail } from './confirmation.texts';
import { UsersRepository, type UserRow } from './users.repository';

/** Proves that a user's address reaches them. Only the newest link works. */
@Injectable()
export class ConfirmationService {
  constructor(
    private readonly db: Database,
    private readonly users: UsersRepository,
    private readonly mail: MailService,
    private readonly limits: RateLimits,
    private readonly events: LiveEvents,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  mailLink({ id, email, language }: UserRow): Promise<void> {
    const token = randomToken();
    const url = `${this.settings.PUBLIC_URL}/confirm/${token}`;
    return this.db.atomically(async () => {
      if (!(await this.users.expectConfirmation({ id, email }, sha256(token))))
        return;
      await this.mail.send(email, confirmationMail(language, url), {
        userId: id,
      });
    });
  }

  async resend(userId: string): Promise<void> {
    const user = found(await this.users.findBy('id', userId));
    if (user.emailConfirmed) return;
    await this.limits.spend('confirmationMailsPerAccount', userId);
    await this.mailLink(user);
  }

  /** The user whose link this is, if it is anyone's. */
  async confirm(token: string): Promise<UserRow | undefined> {
    const user = await this.users.confirm(sha256(token));
    if (user)
      this.events.toUsers([user.id], 'account.changed', { userId: user.id });
    return user;
  }
}
