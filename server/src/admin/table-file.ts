import { pipeline, type Readable } from 'node:stream';
import { parse, type Info } from 'csv-parse';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 20;
const MAX_ROW_BYTES = 64 * 1024;

export interface TableRow<Column extends string> {
  /** As an editor or a spreadsheet numbers it. */
  line: number;
  cells: Record<Column, string>;
}

/** `Pairing code`, `pairing_code` and `pairingCode` are one column. */
const plain = (heading: string) => heading.toLowerCase().replace(/[\W_]/g, '');

function records(
  file: Readable,
  delimiter: string,
  toLine?: number,
): AsyncIterable<{ record: string[]; info: Info }> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    to_line: toLine,
    // Under the wrong separator, good quoting looks broken.
    skip_records_with_error: toLine !== undefined,
    bom: true,
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_BYTES,
  });
  // A failure destroys the parser, which hands it to whoever is reading.
  return pipeline(file, parser, () => undefined);
}

async function findHeader(open: () => Readable, required: readonly string[]) {
  let missing = required;
  for (const separator of SEPARATORS) {
    const top = records(open(), separator, HEADER_WITHIN_LINES);
    for await (const { record, info } of top) {
      const headings = record.map(plain);
      const absent = required.filter(name => !headings.includes(plain(name)));
      if (absent.length === 0) return { separator, headings, line: info.lines };
      if (absent.length < missing.length) missing = absent;
    }
  }
  throw new Error(
    `No header row names the columns ${required.join(', ')}. Missing: ${missing.join(', ')}.`,
  );
}

/**
 * Streams a CSV file as people save one: with any usual separator, a title
 * above the header, empty rows, and columns in any order or case.
 */
export async function* readTable<Column extends string>(
  open: () => Readable,
  required: readonly Column[],
  optional: readonly Column[] = [],
): AsyncGenerator<TableRow<Column>> {
  const header = await findHeader(open, required);
  const columns = [...required, ...optional].map(name => {
    const index = header.headings.indexOf(plain(name));
    if (index !== header.headings.lastIndexOf(plain(name))) {
      throw new Error(`Row ${header.line}: two columns are named ${name}.`);
    }
    return { name, index };
  });

  for await (const { record, info } of records(open(), header.separator)) {
    if (info.lines <= header.line || record.every(cell => !cell.trim())) {
      continue;
    }
    if (record.slice(header.headings.length).some(cell => cell.trim())) {
      throw new Error(`Row ${info.lines}: it has more cells than the header.`);
    }
    const cells = {} as Record<Column, string>;
    for (const { name, index } of columns) {
      cells[name] = record[index]?.trim() ?? '';
    }
    yield { line: info.lines, cells };
  }
}
