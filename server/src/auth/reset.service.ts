import { randomInt } from 'node:crypto';
import { LIMITS, type ResetConfirmDto } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { Refusal } from '../http/refusal';
import { RateLimits } from '../limits/rate-limits';
import { MailService } from '../mail/mail.service';
import { UsersRepository } from '../users/users.repository';
import { AuthService } from './auth.service';
import { hashPassword } from './passwords';
import { ResetCodesRepository } from './reset-codes.repository';
import { resetMail } from './reset.texts';

const randomCode = () =>
  Array.from({ length: LIMITS.resetCodeDigits }, () => randomInt(10)).join('');

/** Limits count by address, known or not, so that no answer tells who has an account. */
@Injectable()
export class ResetService {
  constructor(
    private readonly db: Database,
    private readonly limits: RateLimits,
    private readonly mail: MailService,
    private readonly users: UsersRepository,
    private readonly codes: ResetCodesRepository,
    private readonly auth: AuthService,
  ) {}

  async mailCode(email: string): Promise<void> {
    await this.limits.spend('resetCodesPerAccount', email);
    await this.db.atomically(async () => {
      const user = await this.users.findBy('email', email);
      if (!user) return;
      const code = randomCode();
      await this.codes.replace(user, code);
      await this.mail.send(email, resetMail(user.language, code), {
        userId: user.id,
      });
    });
    await this.limits.forget('wrongResetCodes', email);
  }

  async confirm({ email, code, password }: ResetConfirmDto): Promise<void> {
    const done = await this.limits.guess([['wrongResetCodes', email]], () =>
      this.db.atomically(async () => {
        const user = await this.users.findBy('email', email);
        if (!user || !(await this.codes.redeem(user, code))) return;
        await this.users.update(user.id, {
          passwordHash: await hashPassword(password),
          emailConfirmed: true,
        });
        await this.auth.signOut(user.id);
        return true;
      }),
    );
    if (!done) throw new Refusal('invalid_input', { code: 'wrong_code' });
  }
}
