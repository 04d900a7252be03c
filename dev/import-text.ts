import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { withDatabase } from '@mitaine/server/admin/with-database';
import type { Database } from '@mitaine/server/database/database';

/** Runs one of the operator's importers on a CSV file with this text. */
export async function importText(
  databaseUrl: string,
  importer: (db: Database, path: string) => Promise<unknown>,
  csv: string,
): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'mitaine-import-'));
  const file = join(folder, 'rows.csv');
  try {
    await writeFile(file, csv);
    await withDatabase(databaseUrl, db => importer(db, file));
  } finally {
    await rm(folder, { recursive: true });
  }
}
