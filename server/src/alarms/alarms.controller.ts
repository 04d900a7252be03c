import { AlarmChangesDto, AlarmDto } from '@mitaine/contract';
import { Body, Controller, Patch, Post } from '@nestjs/common';
import type { Editor } from '../commands/watch-list';
import {
  AsEditor,
  WATCH_PATH,
  WatchListController,
} from '../commands/watch-list.controller';
import { IdParam } from '../http/dto.pipe';
import { AlarmsService } from './alarms.service';

@Controller(`${WATCH_PATH}/alarms`)
export class AlarmsController extends WatchListController<AlarmDto> {
  constructor(protected readonly items: AlarmsService) {
    super();
  }

  @Post()
  add(@AsEditor() editor: Editor, @Body() draft: AlarmDto) {
    return this.items.add(editor, draft);
  }

  @Patch(':itemId')
  change(
    @AsEditor() editor: Editor,
    @IdParam('itemId') id: string,
    @Body() changes: AlarmChangesDto,
  ) {
    return this.items.change(editor, id, changes);
  }
}
