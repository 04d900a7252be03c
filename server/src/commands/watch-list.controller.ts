import { createParamDecorator, Delete, Get, HttpCode } from '@nestjs/common';
import { requestOf } from '../auth/caller';
import { Needs } from '../families/family.guard';
import { IdParam, recordId } from '../http/dto.pipe';
import { found } from '../http/refusal';
import type { Editor, Item, WatchList } from './watch-list';

export const WATCH_PATH = 'families/:familyId/watches/:watchId';

/** The caller and the watch in the path, as an `Editor`. */
export const AsEditor = createParamDecorator((_: unknown, context): Editor => {
  const { user, params } = requestOf(context);
  const { familyId, userId } = found(user?.member);
  return { familyId, userId, watchId: recordId(params.watchId) };
});

/** The routes of a list that take no body. Those that do must name their own DTO class. */
export abstract class WatchListController<Dto extends object> {
  protected abstract readonly items: WatchList<Dto>;

  @Get()
  @Needs('belong')
  list(@IdParam('watchId') watchId: string): Promise<Item<Dto>[]> {
    return this.items.list(watchId);
  }

  @Delete(':itemId')
  @HttpCode(204)
  remove(@AsEditor() editor: Editor, @IdParam('itemId') id: string) {
    return this.items.remove(editor, id);
  }
}
