import { Global, Module } from '@nestjs/common';
import { BearerStrategy } from './bearer.strategy';
import { SignInsRepository } from './sign-ins.repository';
import { Tokens } from './tokens';

/** Tells who a token belongs to, for routes and sockets alike. */
@Global()
@Module({
  providers: [BearerStrategy, SignInsRepository, Tokens],
  exports: [BearerStrategy, SignInsRepository, Tokens],
})
export class IdentityModule {}
