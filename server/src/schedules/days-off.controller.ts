import { DaysOffChangesDto, DaysOffDto } from '@mitaine/contract';
import { Body, Controller, Patch, Post } from '@nestjs/common';
import type { Editor } from '../commands/watch-list';
import {
  AsEditor,
  WATCH_PATH,
  WatchListController,
} from '../commands/watch-list.controller';
import { IdParam } from '../http/dto.pipe';
import { DaysOffService } from './days-off.service';

@Controller(`${WATCH_PATH}/days-off`)
export class DaysOffController extends WatchListController<DaysOffDto> {
  constructor(protected readonly items: DaysOffService) {
    super();
  }

  @Post()
  add(@AsEditor() editor: Editor, @Body() draft: DaysOffDto) {
    return this.items.add(editor, draft);
  }

  @Patch(':itemId')
  change(
    @AsEditor() editor: Editor,
    @IdParam('itemId') id: string,
    @Body() changes: DaysOffChangesDto,
  ) {
    return this.items.change(editor, id, changes);
  }
}
