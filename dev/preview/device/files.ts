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

let sharedUri = '';

/** A local file is a `data:` address: it outlives the page, and leaves nothing to delete. */
export const files: Files = {
  async attach(form, field, file) {
    const content = await fetch(file.uri);
    form.append(field, await content.blob());
  },
  discard: async () => undefined,
  discardAllBut: async () => undefined,
  async download(url, headers) {
    const cache = await caches.open(DOWNLOADS);
    const content =
      (await cache.match(url)) ?? (await fetchInto(cache, url, headers));
    return URL.createObjectURL(await content.blob());
  },
  async downloadToShare({ url, name, onProgress, ...options }) {
    await files.clearShared();
    const { ok, status, body } = await fetch(url, options);
    if (!ok) return { status };
    let bytes = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, next) {
        onProgress((bytes += chunk.length));
        next.enqueue(chunk);
      },
    });
    const content = await new Response(body?.pipeThrough(counter)).blob();
    sharedUri = URL.createObjectURL(content);
    return { uri: sharedUri, name };
  },
  clearShared: async () => URL.revokeObjectURL(sharedUri),
  async clearDownloads() {
    await files.clearShared();
    await caches.delete(DOWNLOADS);
  },
};
