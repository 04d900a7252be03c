import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { AcceptanceController } from './acceptance.controller';
import { AcceptanceService } from './acceptance.service';
import { InvitesController } from './invites.controller';
import { InvitesRepository } from './invites.repository';
import { InvitesService } from './invites.service';

@Module({
  imports: [UsersModule],
  controllers: [InvitesController, AcceptanceController],
  providers: [InvitesRepository, InvitesService, AcceptanceService],
  exports: [InvitesRepository, InvitesService],
})
export class InvitesModule {}
