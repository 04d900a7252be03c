import type { Command } from '@mitaine/contract';
import { Controller, Post } from '@nestjs/common';
import { CommandsService } from '../commands/commands.service';
import { WATCH_PATH } from '../commands/watch-list.controller';
import { Needs } from '../families/family.guard';
import { IdParam } from '../http/dto.pipe';
import { found, Refusal } from '../http/refusal';
import { ClassMode } from './class-mode';

@Controller(WATCH_PATH)
export class RingController {
  constructor(
    private readonly classMode: ClassMode,
    private readonly commands: CommandsService,
  ) {}

  /** Ringing finds the watch, and so the child: it takes the same right as Refresh. */
  @Post('ring')
  @Needs('seeLocation')
  async ring(@IdParam('watchId') watchId: string): Promise<Command> {
    if (await this.classMode.until(watchId)) throw new Refusal('in_class');
    const [command] = await this.commands.request([watchId], 'ring', {});
    return found(command);
  }
}
