import {
  isRecord,
  type EmailChangeDto,
  type PasswordChangeDto,
} from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { InjectSettings, type Settings } from '../config/settings';
import { Database } from '../database/database';
import { Refusal } from '../http/refusal';
import { InvitesRepository } from '../invites/invites.repository';
import { RateLimits } from '../limits/rate-limits';
import { MailService } from '../mail/mail.service';
import { LiveEvents } from '../realtime/live-events';
import { ConfirmationService } from '../users/confirmation.service';
import { UsersRepository, type UserRow } from '../users/users.repository';
import { AuthService } from './auth.service';
import type { Caller } from './caller';
import { changeNotice, type Credential } from './credentials.texts';
import { CurrentPassword, wrongPassword } from './current-password';
import { hashPassword } from './passwords';
import { ResetCodesRepository } from './reset-codes.repository';

const UNIQUE_VIOLATION = '23505';

function refuseTakenAddress(error: unknown): never {
  throw isRecord(error) && error.code === UNIQUE_VIOLATION
    ? new Refusal('email_taken', { email: 'email_taken' })
    : error;
}

/** Changes what a user signs in with. */
@Injectable()
export class CredentialsService {
  constructor(
    private readonly db: Database,
    private readonly limits: RateLimits,
    private readonly mail: MailService,
    private readonly events: LiveEvents,
    private readonly users: UsersRepository,
    private readonly invites: InvitesRepository,
    private readonly codes: ResetCodesRepository,
    private readonly currentPassword: CurrentPassword,
    private readonly confirmation: ConfirmationService,
    private readonly auth: AuthService,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  async changeEmail(
    userId: string,
    { email, password }: EmailChangeDto,
  ): Promise<void> {
    const user = await this.currentPassword.require(userId, password);
    if (email === user.email)
      throw new Refusal('invalid_input', { email: 'same_email' });
    await this.limits.spend('confirmationMailsPerAccount', userId);
    await this.change(user, 'email', async held => {
      // If the invitation was forwarded, the address's owner can still take the account by a reset.
      if (!held.emailConfirmed && (await this.invites.wasUsedBy(held)))
        throw new Refusal('confirm_email_first');
      await this.users
        .update(userId, { email, emailConfirmed: false })
        .catch(refuseTakenAddress);
      await this.confirmation.mailLink({ ...user, email });
      this.events.toUsers([userId], 'account.changed', { userId });
    });
  }

  async changePassword(
    { userId, signInId }: Caller,
    { password, newPassword }: PasswordChangeDto,
  ): Promise<void> {
    const user = await this.currentPassword.require(userId, password);
    const passwordHash = await hashPassword(newPassword);
    await this.change(user, 'password', async () => {
      await this.users.update(userId, { passwordHash });
      await this.auth.signOut(userId, { except: signInId });
    });
  }

  /** Either change voids the reset code, and is told to the address that the account had. */
  private change(
    checked: UserRow,
    credential: Credential,
    write: (held: UserRow) => Promise<void>,
  ): Promise<void> {
    return this.db.atomically(async () => {
      // The code before the user, in the order in which a reset locks them.
      await this.codes.revoke(checked.id);
      const user = await this.users.holdWithPassword(checked);
      if (!user) throw wrongPassword();
      await write(user);
      await this.mail.send(
        user.email,
        changeNotice(user.language, credential, this.settings.SUPPORT_EMAIL),
        { userId: user.id },
      );
    });
  }
}
