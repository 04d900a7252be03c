import { createReadStream } from 'node:fs';
import { LIMITS, parseDto, WatchLabelDto } from '@mitaine/contract';
import { sha256 } from '../crypto/digests';
import type { Database } from '../database/database';
import { hashOfLabel } from '../pairing/pairing.repository';
import { readTable, type TableRow } from './table-file';

const ROWS_PER_STATEMENT = 2000;

const EXPECTED = {
  imei: '15 digits that pass the Luhn check (in a spreadsheet, format the column as text)',
  pairingCode: 'six letters or digits',
  secret: `${LIMITS.watchSecretMinLength} characters or more`,
};
type Column = keyof typeof EXPECTED;
const COLUMNS = Object.keys(EXPECTED) as Column[];

function readStock({ line, cells }: TableRow<Column>) {
  const { secret, ...typed } = cells;
  const { value: label, fields } = parseDto(WatchLabelDto, typed);
  if (!label || secret.length < LIMITS.watchSecretMinLength) {
    const column = COLUMNS.find(name => fields?.[name]) ?? 'secret';
    throw new Error(`Row ${line}: ${column} must be ${EXPECTED[column]}.`);
  }
  return {
    line,
    stock: {
      imei: label.imei,
      pairingCodeHash: hashOfLabel(label),
      secretHash: sha256(secret),
    },
  };
}

type StockRow = ReturnType<typeof readStock>;

/** Answers how many were new. */
async function store(db: Database, rows: StockRow[]): Promise<number> {
  if (rows.length === 0) return 0;
  const { numInsertedOrUpdatedRows } = await db.query
    .insertInto('stock')
    .values(rows.map(({ stock }) => stock))
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirst();

  const imeis = rows.map(({ stock }) => stock.imei);
  const stored = await db.query
    .selectFrom('stock')
    .selectAll()
    .where('imei', 'in', imeis)
    .execute();
  const storedAs = new Map(stored.map(stock => [stock.imei, stock]));
  for (const { line, stock } of rows) {
    const kept = storedAs.get(stock.imei);
    const isSame =
      kept?.pairingCodeHash.equals(stock.pairingCodeHash) &&
      kept.secretHash.equals(stock.secretHash);
    if (!isSame) {
      throw new Error(
        `Row ${line}: imei ${stock.imei} is already in stock, or higher in this file, with another pairingCode or secret.`,
      );
    }
  }
  return Number(numInsertedOrUpdatedRows);
}

/** Loads factory stock from a CSV file: all of it, or none. */
export function importWatches(
  db: Database,
  path: string,
  onProgress?: (rowsRead: number) => void,
): Promise<{ added: number; skipped: number }> {
  return db.atomically(async () => {
    const waiting: StockRow[] = [];
    let read = 0;
    let added = 0;
    for await (const row of readTable(() => createReadStream(path), COLUMNS)) {
      waiting.push(readStock(row));
      if (++read % ROWS_PER_STATEMENT > 0) continue;
      added += await store(db, waiting.splice(0));
      onProgress?.(read);
    }
    added += await store(db, waiting);
    return { added, skipped: read - added };
  });
}
