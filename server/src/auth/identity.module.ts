import { Global, Module } from '@nestjs/common';
import { SignInsRepository } from './sign-ins.repository';
import { Tokens } from './tokens';

/** Tells who a token belongs to, for routes and sockets alike. */
@Global()
@Module({
  providers: [SignInsRepository, Tokens],
  exports: [SignInsRepository, Tokens],
})
export class IdentityModule {}
