import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Files, LocalFile } from '../parts';

function folder(parent: Directory, name: string) {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

const outgoing = () => folder(Paths.document, 'outgoing');
const downloads = () => folder(Paths.cache, 'downloads');
const shared = () => folder(downloads(), 'shared');

/** By name, because iOS moves the app's folders at each update. */
const locate = ({ uri }: LocalFile) =>
  new File(outgoing(), Paths.basename(uri));

/** Moves a file out of the cache, which the system may empty before it is sent. */
export async function keepForUpload(
  uri: string,
  mimeType: string,
): Promise<LocalFile> {
  const kept = locate({ uri, mimeType });
  await new File(uri).move(kept);
  return { uri: kept.uri, mimeType };
}

/** Leaves alone what is not the app's own copy. */
export function discardCached(uri: string) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const files: Files = {
  async attach(form, field, file) {
    const { exists, uri, name } = locate(file);
    // The network layer would call a missing file a lost connection, for ever.
    if (!exists) throw new Error('The file to send is gone.');
    // React Native's FormData streams a part described this way from the disk.
    form.append(field, { uri, name, type: file.mimeType } as unknown as Blob);
  },

  async discard(file) {
    const kept = locate(file);
    if (kept.exists) kept.delete();
  },

  async discardAllBut(waiting) {
    const names = new Set(waiting.map(file => locate(file).name));
    for (const file of outgoing().list()) {
      if (!names.has(file.name)) file.delete();
    }
  },

  async download(url, headers) {
    const name = await digestStringAsync(CryptoDigestAlgorithm.SHA256, url);
    // iOS picks a clip's decoder by its extension, and adds ".png" to an image that has none.
    const extension = Paths.extname(url) || '.media';
    const file = new File(downloads(), name + extension);
    if (!file.exists) {
      // Android leaves half a file behind when the connection drops.
      const partial = new File(downloads(), randomUUID());
      await File.downloadFileAsync(url, partial, { headers });
      await partial.move(file, { overwrite: true });
    }
    return file.uri;
  },

  async downloadToShare({ url, name, onProgress, ...options }) {
    shared().delete();
    try {
      const { uri } = await File.downloadFileAsync(
        url,
        new File(shared(), name),
        {
          ...options,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        },
      );
      return { uri, name };
    } catch (error) {
      shared().delete();
      // Expo gives the status only in its message.
      const status = /response has status:? (\d+)/.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status) };
    }
  },

  async clearShared() {
    shared().delete();
  },

  async clearDownloads() {
    downloads().delete();
  },
};
