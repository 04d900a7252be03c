import type { Command } from '@mitaine/contract';
import { Controller, Post } from '@nestjs/common';
import { Needs } from '../families/family.guard';
import { IdParam } from '../http/dto.pipe';
import { found } from '../http/refusal';
import { CommandsService } from './commands.service';

@Controller('families/:familyId/watches/:watchId')
export class CommandsController {
  constructor(private readonly commands: CommandsService) {}

  @Post('locate')
  @Needs('seeLocation')
  async locate(@IdParam('watchId') watchId: string): Promise<Command> {
    const [command] = await this.commands.request([watchId], 'locate', {});
    return found(command);
  }
}
