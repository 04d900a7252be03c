import { optional, uuid } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import type { Request } from 'express';
import { ExtractJwt, Strategy } from 'passport-jwt';
import type { CallerInFamily } from './caller';
import { SignInsRepository } from './sign-ins.repository';
import { Tokens, VERIFICATION, type Claims } from './tokens';

const pathId = optional(uuid);

@Injectable()
export class BearerStrategy extends PassportStrategy(Strategy) {
  constructor(
    private readonly tokens: Tokens,
    private readonly signIns: SignInsRepository,
  ) {
    super({
      ...VERIFICATION,
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // It goes untouched to jsonwebtoken, which takes key objects.
      secretOrKey: tokens.key as unknown as Buffer,
      passReqToCallback: true,
    });
  }

  async validate(
    { params }: Request<{ familyId?: string; watchId?: string }>,
    claims: Claims,
  ): Promise<CallerInFamily | undefined> {
    const caller = this.tokens.callerOf(claims);
    const namesNothing =
      pathId.check(params.familyId) ?? pathId.check(params.watchId);
    return caller && this.signIns.find(caller, namesNothing ? {} : params);
  }
}
