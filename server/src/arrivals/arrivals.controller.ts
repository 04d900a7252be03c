import { ArrivalChangesDto, ArrivalDto, type Arrival } from '@mitaine/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import type { Editor } from '../commands/watch-list';
import { AsEditor, WATCH_PATH } from '../commands/watch-list.controller';
import { Needs } from '../families/family.guard';
import { IdParam } from '../http/dto.pipe';
import { ArrivalsService } from './arrivals.service';

@Controller(`${WATCH_PATH}/arrivals`)
export class ArrivalsController {
  constructor(private readonly arrivals: ArrivalsService) {}

  @Get()
  @Needs('belong')
  list(@IdParam('watchId') watchId: string): Promise<Arrival[]> {
    return this.arrivals.list(watchId);
  }

  @Post()
  add(@AsEditor() editor: Editor, @Body() draft: ArrivalDto): Promise<Arrival> {
    return this.arrivals.add(editor, draft);
  }

  @Patch(':itemId')
  change(
    @AsEditor() editor: Editor,
    @IdParam('itemId') id: string,
    @Body() changes: ArrivalChangesDto,
  ): Promise<Arrival> {
    return this.arrivals.change(editor, id, changes);
  }

  @Delete(':itemId')
  @HttpCode(204)
  remove(@AsEditor() editor: Editor, @IdParam('itemId') id: string) {
    return this.arrivals.remove(editor, id);
  }
}
