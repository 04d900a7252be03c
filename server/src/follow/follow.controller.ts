import { FollowDto, type Follow } from '@mitaine/contract';
import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Editor } from '../commands/watch-list';
import { AsEditor, WATCH_PATH } from '../commands/watch-list.controller';
import { Needs } from '../families/family.guard';
import { IdParam } from '../http/dto.pipe';
import { FollowService } from './follow.service';

@Controller(`${WATCH_PATH}/follow`)
@Needs('seeLocation')
export class FollowController {
  constructor(private readonly follow: FollowService) {}

  @Get()
  read(@IdParam('watchId') watchId: string): Promise<Follow> {
    return this.follow.read(watchId);
  }

  @Post()
  set(@AsEditor() watch: Editor, @Body() form: FollowDto): Promise<Follow> {
    return this.follow.set(watch, form.minutes);
  }
}
