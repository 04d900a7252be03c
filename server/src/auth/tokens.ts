import { createSecretKey } from 'node:crypto';
import { LIMITS, SECOND } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { Clock } from '../config/clock';
import { InjectSettings, type Settings } from '../config/settings';
import type { Caller } from './caller';

export interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

/** Expiry is left to `callerOf`, which reads the handed-in clock. */
export const VERIFICATION = {
  algorithms: ['HS256' as const],
  ignoreExpiration: true,
};

/** A token only names a sign-in. Whether that still stands is the database's to say. */
@Injectable()
export class Tokens {
  /** Given a string, jsonwebtoken would try it as a public key at every call. */
  readonly key;
  private readonly jwt: JwtService;

  constructor(
    private readonly clock: Clock,
    @InjectSettings() settings: Settings,
  ) {
    this.key = createSecretKey(settings.JWT_SECRET, 'utf8');
    this.jwt = new JwtService({ secret: this.key });
  }

  issue({ userId, signInId }: Caller): string {
    const iat = Math.floor(this.clock.now().getTime() / SECOND);
    const exp = iat + LIMITS.tokenLifeMs / SECOND;
    return this.jwt.sign({ sub: userId, sid: signInId, iat, exp });
  }

  read(token: unknown): Caller | undefined {
    if (typeof token !== 'string') return undefined;
    try {
      return this.callerOf(this.jwt.verify<Claims>(token, VERIFICATION));
    } catch {
      return undefined;
    }
  }

  callerOf({ sub, sid, exp }: Claims): Caller | undefined {
    return exp * SECOND > this.clock.now().getTime()
      ? { userId: sub, signInId: sid }
      : undefined;
  }
}
