import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { promisify } from 'node:util';
import { createGunzip } from 'node:zlib';
import { fileTypeFromFile } from 'file-type';
import yauzl from 'yauzl';
import { readTable, type TableRow } from '../../admin/table-file';

const ROWS_PER_BATCH = 5000;

/** One CSV file, wherever it lies. It can be opened any number of times. */
export interface SourceFile {
  name: string;
  open: () => Readable;
}

// macOS adds a `._` twin of each file to its zips.
const isTable = (path: string) =>
  /^(?!\._).*\.csv(\.gz)?$/i.test(basename(path));

const openZip = promisify<string, yauzl.Options, yauzl.ZipFile>(yauzl.open);

async function* unzipped(path: string, entry: yauzl.Entry) {
  const zip = await openZip(path, { lazyEntries: true, autoClose: false });
  try {
    yield* await promisify<yauzl.Entry, Readable>(zip.openReadStream.bind(zip))(
      entry,
    );
  } finally {
    zip.close();
  }
}

async function filesInZip(path: string): Promise<SourceFile[]> {
  const zip = await openZip(path, {});
  const entries: yauzl.Entry[] = [];
  await once(
    zip.on('entry', (entry: yauzl.Entry) => entries.push(entry)),
    'end',
  );
  return entries
    .filter(({ fileName }) => isTable(fileName))
    .map(entry => ({
      name: basename(entry.fileName),
      open: () => Readable.from(unzipped(path, entry)),
    }));
}

/** The CSV files in a folder or a zip, or the one file itself, plain or gzipped. */
export async function sourceFiles(path: string): Promise<SourceFile[]> {
  if ((await stat(path)).isDirectory()) {
    const inside = (await readdir(path, { recursive: true })).filter(isTable);
    const files = inside.sort().map(file => sourceFiles(join(path, file)));
    return (await Promise.all(files)).flat();
  }
  const type = (await fileTypeFromFile(path))?.ext;
  if (type === 'zip') return filesInZip(path);
  // A pipeline's failure destroys its last stream, and so reaches the reader.
  const open = () =>
    type === 'gz'
      ? pipeline(createReadStream(path), createGunzip(), () => undefined)
      : createReadStream(path);
  return [{ name: basename(path), open }];
}

/** A file's rows in batches, each through `read`. A failure names the file, the row and the cause. */
export async function* batchesOf<Column extends string, Item>(
  file: SourceFile,
  columns: { required: readonly Column[]; optional: readonly Column[] },
  read: (cells: TableRow<Column>['cells']) => Item,
): AsyncGenerator<Item[]> {
  const batch: Item[] = [];
  let where = '';
  try {
    for await (const row of readTable(
      file.open,
      columns.required,
      columns.optional,
    )) {
      where = `Row ${row.line}: `;
      batch.push(read(row.cells));
      where = `After row ${row.line}: `;
      if (batch.length === ROWS_PER_BATCH) yield batch.splice(0);
    }
  } catch (error) {
    const { message } = error as Error;
    const cause = message.startsWith('Row ') ? message : where + message;
    throw new Error(`${file.name}: ${cause}`, { cause: error });
  }
  yield batch;
}
