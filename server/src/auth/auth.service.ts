import type { SignedIn, SignInDto, SignUpDto } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { Refusal } from '../http/refusal';
import { RateLimits } from '../limits/rate-limits';
import { PhoneSockets } from '../realtime/phone-sockets';
import { ConfirmationService } from '../users/confirmation.service';
import { UsersRepository, type UserRow } from '../users/users.repository';
import { UsersService } from '../users/users.service';
import type { Caller } from './caller';
import { hashPassword, matchesPassword } from './passwords';
import { SignInsRepository } from './sign-ins.repository';
import { Tokens } from './tokens';

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: RateLimits,
    private readonly tokens: Tokens,
    private readonly signIns: SignInsRepository,
    private readonly users: UsersRepository,
    private readonly profiles: UsersService,
    private readonly confirmation: ConfirmationService,
    private readonly sockets: PhoneSockets,
  ) {}

  async signUp(
    { password, phoneName, ...profile }: SignUpDto,
    address: string,
  ): Promise<SignedIn> {
    await this.limits.spend('signUpsPerAddress', address);
    const passwordHash = await hashPassword(password);
    return this.db.atomically(async () => {
      const user = await this.users.insert({
        ...profile,
        passwordHash,
        createdAt: this.clock.now(),
      });
      if (!user) throw new Refusal('email_taken', { email: 'email_taken' });
      await this.confirmation.mailLink(user);
      return this.admit(user, phoneName);
    });
  }

  async signIn(
    { email, password, phoneName }: SignInDto,
    address: string,
  ): Promise<SignedIn> {
    const user = await this.limits.guess(
      [
        ['failedLoginsPerAccountAndAddress', `${email} ${address}`],
        ['failedLoginsPerAddress', address],
      ],
      async () => {
        const owner = await this.users.findBy('email', email);
        const matches = await matchesPassword(owner?.passwordHash, password);
        return matches ? owner : undefined;
      },
    );
    return this.admit(user, phoneName);
  }

  async renew(caller: Caller): Promise<{ token: string }> {
    await this.signIns.renew(caller.signInId);
    return { token: this.tokens.issue(caller) };
  }

  /** Ends a user's sign-ins and closes their sockets: all of them unless told otherwise. */
  async signOut(
    userId: string,
    which: { only?: string; except?: string } = {},
  ): Promise<void> {
    this.sockets.endSignIns(await this.signIns.remove(userId, which));
  }

  private async admit(
    user: UserRow | undefined,
    phoneName: string | undefined,
  ): Promise<SignedIn> {
    const caller = user && (await this.signIns.begin(user, phoneName));
    if (!caller) throw new Refusal('wrong_credentials');
    return {
      token: this.tokens.issue(caller),
      user: await this.profiles.describe(caller.userId),
    };
  }
}
