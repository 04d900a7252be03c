import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { RequestHandler, Response } from 'express';
import passport from 'passport';
import { BearerStrategy } from './bearer.strategy';
import { requestOf } from './caller';

/** Opens a route to callers with no token. Every other route is closed. */
export const Public = Reflector.createDecorator<void, true>({
  transform: () => true,
});

@Injectable()
export class SignedInGuard implements CanActivate {
  private readonly authenticate: RequestHandler;

  constructor(
    private readonly reflector: Reflector,
    strategy: BearerStrategy,
  ) {
    // By instance: passport's names are shared by all the servers in a process.
    this.authenticate = passport.authenticate(strategy, {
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
