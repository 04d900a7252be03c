const PAGE_LENGTH = 200;

/** Goes through a feed by short queries, so that no connection is held in between. */
export async function* pagesOf<Item>(
  read: (limit: number, last?: Item) => Promise<Item[]>,
): AsyncGenerator<Item[]> {
  let page: Item[] = [];
  do {
    page = await read(PAGE_LENGTH, page.at(-1));
    yield page;
  } while (page.length === PAGE_LENGTH);
}
