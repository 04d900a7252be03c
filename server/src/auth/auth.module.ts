import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { IdentityModule } from './identity.module';
import { ResetCodesRepository } from './reset-codes.repository';
import { ResetService } from './reset.service';

@Module({
  imports: [IdentityModule, UsersModule],
  controllers: [AuthController],
  providers: [AuthService, ResetCodesRepository, ResetService],
  exports: [AuthService],
})
export class AuthModule {}
