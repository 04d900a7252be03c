import { Injectable } from '@nestjs/common';
import { InjectSettings, type Settings } from '../config/settings';
import { randomToken, sha256 } from '../crypto/digests';
import { Database } from '../database/database';
import { MailService } from '../mail/mail.service';
import { confirmationMail } from './confirmation.texts';
import { UsersRepository, type UserRow } from './users.repository';

/** Proves that a user's address reaches them. Only the newest link works. */
@Injectable()
export class ConfirmationService {
  constructor(
    private readonly db: Database,
    private readonly users: UsersRepository,
    private readonly mail: MailService,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  mailLink({ id, email, language }: UserRow): Promise<void> {
    const token = randomToken();
    const url = `${this.settings.PUBLIC_URL}/confirm/${token}`;
    return this.db.atomically(async () => {
      await this.users.update(id, { confirmationHash: sha256(token) });
      await this.mail.send(email, confirmationMail(language, url), {
        userId: id,
      });
    });
  }

  /** The user whose link this is, if it is anyone's. */
  async confirm(token: string): Promise<UserRow | undefined> {
    const user = await this.users.findBy('confirmationHash', sha256(token));
    if (user) await this.users.update(user.id, { emailConfirmed: true });
    return user;
  }
}
