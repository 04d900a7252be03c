import type { Command, SettingSync } from '@mitaine/contract';
import { Controller, Get, Post } from '@nestjs/common';
import { Needs } from '../families/family.guard';
import { IdParam } from '../http/dto.pipe';
import { found } from '../http/refusal';
import { CommandsService } from './commands.service';
import { SettingsSync } from './settings-sync';
import type { Editor } from './watch-list';
import { AsEditor, WATCH_PATH } from './watch-list.controller';

@Controller(WATCH_PATH)
export class CommandsController {
  constructor(
    private readonly commands: CommandsService,
    private readonly sync: SettingsSync,
  ) {}

  @Post('locate')
  @Needs('seeLocation')
  async locate(@IdParam('watchId') watchId: string): Promise<Command> {
    const [command] = await this.commands.request([watchId], 'locate', {});
    return found(command);
  }

  @Get('sync')
  @Needs('belong')
  syncStates(@IdParam('watchId') watchId: string): Promise<SettingSync[]> {
    return this.sync.states(watchId);
  }

  @Post('sync')
  retry(@AsEditor() editor: Editor): Promise<SettingSync[]> {
    return this.sync.retry(editor);
  }
}
