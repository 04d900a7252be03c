import { optional, uuid } from '@mitaine/contract';
import type { Request } from 'express';
import { ExtractJwt, Strategy, type VerifiedCallback } from 'passport-jwt';
import type { SignInsRepository } from './sign-ins.repository';
import { VERIFICATION, type Claims, type Tokens } from './tokens';

const pathId = optional(uuid);

/** Finds the caller, and with them their place in the family that the path names. */
export const bearerStrategy = (tokens: Tokens, signIns: SignInsRepository) =>
  new Strategy(
    {
      ...VERIFICATION,
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // It goes untouched to jsonwebtoken, which takes key objects.
      secretOrKey: tokens.key as unknown as Buffer,
      passReqToCallback: true,
    },
    ({ params }: Request, claims: Claims, done: VerifiedCallback) => {
      const caller = tokens.callerOf(claims);
      if (!caller) return done(null, false);
      const namesNothing =
        pathId.check(params.familyId) ?? pathId.check(params.watchId);
      signIns
        .find(caller, namesNothing ? {} : params)
        .then(user => done(null, user), done);
    },
  );
