import { Module } from '@nestjs/common';
import { InvitesModule } from '../invites/invites.module';
import { UsersModule } from '../users/users.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { CredentialsController } from './credentials.controller';
import { CredentialsService } from './credentials.service';
import { CurrentPassword } from './current-password';
import { IdentityModule } from './identity.module';
import { ResetCodesRepository } from './reset-codes.repository';
import { ResetService } from './reset.service';

@Module({
  imports: [IdentityModule, InvitesModule, UsersModule],
  controllers: [AuthController, CredentialsController],
  providers: [
    AuthService,
    CredentialsService,
    CurrentPassword,
    ResetCodesRepository,
    ResetService,
  ],
  exports: [AuthService, CurrentPassword],
})
export class AuthModule {}
