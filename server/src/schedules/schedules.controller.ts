import { ClassScheduleChangesDto, ClassScheduleDto } from '@mitaine/contract';
import { Body, Controller, Patch, Post } from '@nestjs/common';
import type { Editor } from '../commands/watch-list';
import {
  AsEditor,
  WATCH_PATH,
  WatchListController,
} from '../commands/watch-list.controller';
import { IdParam } from '../http/dto.pipe';
import { SchedulesService } from './schedules.service';

@Controller(`${WATCH_PATH}/class-schedules`)
export class SchedulesController extends WatchListController<ClassScheduleDto> {
  constructor(protected readonly items: SchedulesService) {
    super();
  }

  @Post()
  add(@AsEditor() editor: Editor, @Body() draft: ClassScheduleDto) {
    return this.items.add(editor, draft);
  }

  @Patch(':itemId')
  change(
    @AsEditor() editor: Editor,
    @IdParam('itemId') id: string,
    @Body() changes: ClassScheduleChangesDto,
  ) {
    return this.items.change(editor, id, changes);
  }
}
