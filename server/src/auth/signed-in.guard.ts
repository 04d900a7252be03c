import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { RequestHandler, Response } from 'express';
import passport from 'passport';
import { bearerStrategy } from './bearer.strategy';
import { requestOf } from './caller';
import { SignInsRepository } from './sign-ins.repository';
import { Tokens } from './tokens';

/** Opens a route to callers with no token. Every other route is closed. */
export const Public = Reflector.createDecorator<void, true>({
  transform: () => true,
});

@Injectable()
export class SignedInGuard implements CanActivate {
  private readonly authenticate: RequestHandler;

  constructor(
    private readonly reflector: Reflector,
    tokens: Tokens,
    signIns: SignInsRepository,
  ) {
    // By name: only then does passport give each request its own copy of the strategy.
    this.authenticate = new passport.Passport()
      .use('bearer', bearerStrategy(tokens, signIns))
      .authenticate('bearer', {
        session: false,
        failWithError: true,
      }) as RequestHandler;
  }

  canActivate(context: ExecutionContext): true | Promise<true> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride(Public, targets)) return true;
    return new Promise((resolve, reject) => {
      this.authenticate(
        requestOf(context),
        context.switchToHttp().getResponse<Response>(),
        (error?: unknown) => (error ? reject(error as Error) : resolve(true)),
      );
    });
  }
}
