import { importWatches } from '@mitaine/server/admin/import-watches';
import { importText } from '../import-text';
import type { WatchIdentity } from './identity';

/** Puts watches in the factory stock through the operator's importer. */
export function stockWatches(
  databaseUrl: string,
  identities: WatchIdentity[],
): Promise<void> {
  const rows = identities.map(
    ({ imei, pairingCode, secret }) => `${imei},${pairingCode},${secret}`,
  );
  const csv = ['imei,pairingCode,secret', ...rows].join('\n');
  return importText(databaseUrl, importWatches, csv);
}
