import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importWatches } from '@mitaine/server/admin/import-watches';
import { withDatabase } from '@mitaine/server/admin/with-database';
import type { WatchIdentity } from './identity';

/** Puts watches in the factory stock through the operator's importer. */
export async function stockWatches(
  databaseUrl: string,
  identities: WatchIdentity[],
): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'mitaine-stock-'));
  const file = join(folder, 'stock.csv');
  const rows = identities.map(
    ({ imei, pairingCode, secret }) => `${imei},${pairingCode},${secret}`,
  );
  try {
    await writeFile(file, ['imei,pairingCode,secret', ...rows].join('\n'));
    await withDatabase(databaseUrl, db => importWatches(db, file));
  } finally {
    await rm(folder, { recursive: true });
  }
}
