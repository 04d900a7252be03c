import type { Database } from '../database/database';
import { isInCanada } from '../geo/cells';
import type { AddressRow } from '../geo/import/address-row';
import { AddressWriter, type WholeRow } from '../geo/import/address-writer';
import {
  isRegisterFile,
  readNationalRegister,
} from '../geo/import/national-register';
import { readOpenAddresses } from '../geo/import/open-addresses';
import { sourceFiles } from '../geo/import/source-files';
import { analyzeGeo } from '../geo/store-names';

const OUTCOMES = {
  added: 'Addresses added',
  known: 'Already known, or another unit of one building',
  withoutCoordinates: 'Skipped without coordinates',
  outsideCanada: 'Skipped outside Canada (are LON and LAT swapped?)',
  withoutAddress: 'Skipped without a number or a street',
};
type Outcome = keyof typeof OUTCOMES;
export type ImportReport = Record<Outcome, number>;

export const describeImport = (report: ImportReport) =>
  (Object.keys(OUTCOMES) as Outcome[])
    .filter(outcome => outcome === 'added' || report[outcome] > 0)
    .map(outcome => `${OUTCOMES[outcome]}: ${report[outcome]}.`)
    .join('\n');

function flawOf({
  point,
  civic,
  streetCells,
}: AddressRow): Outcome | undefined {
  if (!point) return 'withoutCoordinates';
  if (!isInCanada(point)) return 'outsideCanada';
  return civic && streetCells[0] ? undefined : 'withoutAddress';
}

/**
 * Adds the addresses of a file, a zip or a folder. It is one transaction, so
 * search answers from the old addresses until it ends, and after a refusal.
 */
export async function importAddresses(
  db: Database,
  path: string,
  onProgress?: (rowsRead: number) => void,
): Promise<ImportReport> {
  const files = await sourceFiles(path);
  if (files.length === 0) throw new Error(`${path} holds no CSV file.`);
  let rowsRead = 0;
  const countRows = (count: number) => onProgress?.((rowsRead += count));
  const report = {
    added: 0,
    known: 0,
    withoutCoordinates: 0,
    outsideCanada: 0,
    withoutAddress: 0,
  };

  function isWhole(row: AddressRow): row is WholeRow {
    const flaw = flawOf(row);
    if (flaw) report[flaw]++;
    return !flaw;
  }

  return db.atomically(async () => {
    await db.lock('address import');
    const writer = new AddressWriter(db);
    const sources = [
      readNationalRegister(db, files.filter(isRegisterFile), countRows),
      ...files.filter(file => !isRegisterFile(file)).map(readOpenAddresses),
    ];
    for (const source of sources) {
      for await (const batch of source) {
        const whole = batch.filter(isWhole);
        const added = await writer.write(whole);
        report.added += added;
        report.known += whole.length - added;
        countRows(batch.length);
      }
    }
    if (report.added + report.known === 0) {
      throw new Error(
        `${path} holds no usable address.\n${describeImport(report)}`,
      );
    }
    await analyzeGeo(db);
    return report;
  });
}
