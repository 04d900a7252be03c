import { Injectable } from '@nestjs/common';
import { found, Refusal } from '../http/refusal';
import { RateLimits } from '../limits/rate-limits';
import { UsersRepository, type UserRow } from '../users/users.repository';
import { matchesPassword } from './passwords';

export const wrongPassword = () =>
  new Refusal('invalid_input', { password: 'wrong_password' });

/** Guards what someone who picked up an unlocked phone must not do. */
@Injectable()
export class CurrentPassword {
  constructor(
    private readonly users: UsersRepository,
    private readonly limits: RateLimits,
  ) {}

  async require(userId: string, password: string): Promise<UserRow> {
    const user = found(await this.users.findBy('id', userId));
    const owner = await this.limits.guess(
      [['wrongPasswordsPerAccount', userId]],
      async () =>
        (await matchesPassword(user.passwordHash, password)) ? user : undefined,
    );
    if (!owner) throw wrongPassword();
    return owner;
  }
}
