import { ContactChangesDto, ContactDto } from '@mitaine/contract';
import { Body, Controller, Delete, Patch, Post } from '@nestjs/common';
import type { Editor } from '../commands/watch-list';
import {
  AsEditor,
  WATCH_PATH,
  WatchListController,
} from '../commands/watch-list.controller';
import { IdParam } from '../http/dto.pipe';
import { ContactsService } from './contacts.service';

@Controller(`${WATCH_PATH}/contacts`)
export class ContactsController extends WatchListController<ContactDto> {
  constructor(protected readonly items: ContactsService) {
    super();
  }

  @Post()
  add(@AsEditor() editor: Editor, @Body() draft: ContactDto) {
    return this.items.add(editor, draft);
  }

  @Patch(':itemId')
  change(
    @AsEditor() editor: Editor,
    @IdParam('itemId') id: string,
    @Body() changes: ContactChangesDto,
  ) {
    return this.items.change(editor, id, changes);
  }

  /** Answers with the contact, which is listed until the watch has dropped it. */
  @Delete(':itemId')
  override remove(@AsEditor() editor: Editor, @IdParam('itemId') id: string) {
    return this.items.remove(editor, id);
  }
}
