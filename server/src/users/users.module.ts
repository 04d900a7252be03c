import { Module } from '@nestjs/common';
import { ConfirmationController } from './confirmation.controller';
import { ConfirmationService } from './confirmation.service';
import { SupportController } from './support.controller';
import { UsersController } from './users.controller';
import { UsersRepository } from './users.repository';
import { UsersService } from './users.service';

@Module({
  controllers: [UsersController, ConfirmationController, SupportController],
  providers: [UsersRepository, UsersService, ConfirmationService],
  exports: [UsersRepository, UsersService, ConfirmationService],
})
export class UsersModule {}
