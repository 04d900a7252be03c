import { Module } from '@nestjs/common';
import { CommandsController } from './commands.controller';
import { CommandsRepository } from './commands.repository';
import { CommandsService } from './commands.service';

@Module({
  controllers: [CommandsController],
  providers: [CommandsRepository, CommandsService],
  exports: [CommandsService],
})
export class CommandsModule {}
