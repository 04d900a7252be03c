import { Module } from '@nestjs/common';
import { ClockSetting } from './clock-setting';
import { CommandsController } from './commands.controller';
import { CommandsRepository } from './commands.repository';
import { CommandsService } from './commands.service';
import { RevisionsRepository } from './revisions.repository';
import { SettingsSync } from './settings-sync';

@Module({
  controllers: [CommandsController],
  providers: [
    ClockSetting,
    CommandsRepository,
    CommandsService,
    RevisionsRepository,
    SettingsSync,
  ],
  exports: [CommandsService, SettingsSync],
})
export class CommandsModule {}
