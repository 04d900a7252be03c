import type { Files } from '@mitaine/app/src/device/parts';

const DOWNLOADS = 'downloads';

async function fetchInto(
  cache: Cache,
  url: string,
  headers: Record<string, string>,
) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  await cache.put(url, response.clone());
  return response;
}

/** A local file is a `data:` address: it outlives the page, and leaves nothing to delete. */
export const files: Files = {
  async attach(form, field, file) {
    const content = await fetch(file.uri);
    form.append(field, await content.blob());
  },
  discard: async () => undefined,
  async download(url, headers) {
    const cache = await caches.open(DOWNLOADS);
    const content =
      (await cache.match(url)) ?? (await fetchInto(cache, url, headers));
    return URL.createObjectURL(await content.blob());
  },
  async clearDownloads() {
    await caches.delete(DOWNLOADS);
  },
};
