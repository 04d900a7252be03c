import type { LatLng } from '@mitaine/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { json } from '../../database/sql';
import { properCase, streetFromParts } from '../labels';
import { plainText } from '../words';
import {
  legible,
  readCivic,
  readPoint,
  readPostalCode,
  type AddressRow,
} from './address-row';
import { batchesOf, type SourceFile } from './source-files';

const LOCATION_COLUMNS = {
  required: ['LOC_GUID', 'BG_LATITUDE', 'BG_LONGITUDE'],
  // The releases of 2025 lack these.
  optional: ['BF_REPPOINT_LATITUDE', 'BF_REPPOINT_LONGITUDE'],
} as const;

const ADDRESS_COLUMNS = {
  required: [
    'LOC_GUID',
    'CIVIC_NO',
    'CIVIC_NO_SUFFIX',
    'OFFICIAL_STREET_NAME',
    'OFFICIAL_STREET_TYPE',
    'OFFICIAL_STREET_DIR',
    'PROV_CODE',
    'CSD_ENG_NAME',
  ],
  optional: [
    'CSD_FRE_NAME',
    'MAIL_STREET_NAME',
    'MAIL_STREET_TYPE',
    'MAIL_STREET_DIR',
    'MAIL_MUN_NAME',
    'MAIL_POSTAL_CODE',
  ],
} as const;

/** Statistics Canada's numbers for the provinces. */
const PROVINCE_OF_CODE: Record<string, string> = {
  10: 'NL',
  11: 'PE',
  12: 'NS',
  13: 'NB',
  24: 'QC',
  35: 'ON',
  46: 'MB',
  47: 'SK',
  48: 'AB',
  59: 'BC',
  60: 'YT',
  61: 'NT',
  62: 'NU',
};

export const isRegisterFile = ({ name }: SourceFile) =>
  /^(Address|Location)_\d\d/i.test(name);

/** A country's buildings do not fit in memory, so they wait in a temporary table. */
async function stageLocations(
  db: Database,
  files: SourceFile[],
  onRows: (count: number) => void,
) {
  await sql`
    create temporary table locations (guid text collate "C", lat float8, lng float8) on commit drop
  `.execute(db.query);
  for (const file of files) {
    const batches = batchesOf(file, LOCATION_COLUMNS, cells => ({
      guid: cells.LOC_GUID,
      ...(readPoint(cells, 'BG_LATITUDE', 'BG_LONGITUDE') ??
        readPoint(cells, 'BF_REPPOINT_LATITUDE', 'BF_REPPOINT_LONGITUDE')),
    }));
    for await (const batch of batches) {
      await sql`
        insert into locations
        select * from json_populate_recordset(null::locations, ${json(batch)}) where lat is not null
      `.execute(db.query);
      onRows(batch.length);
    }
  }
  await sql`create index on locations (guid); analyze locations`.execute(
    db.query,
  );
}

const addressBatches = (file: SourceFile) =>
  batchesOf(file, ADDRESS_COLUMNS, (cells): AddressRow & { guid: string } => {
    const source = cells.OFFICIAL_STREET_NAME ? 'OFFICIAL' : 'MAIL';
    const name = cells[`${source}_STREET_NAME`];
    const type = cells[`${source}_STREET_TYPE`];
    const direction = cells[`${source}_STREET_DIR`];
    const province = PROVINCE_OF_CODE[cells.PROV_CODE] ?? '';
    const city =
      (province === 'QC' && cells.CSD_FRE_NAME) ||
      cells.CSD_ENG_NAME ||
      cells.MAIL_MUN_NAME;
    return {
      guid: cells.LOC_GUID,
      streetCells: legible([
        name,
        type,
        direction,
        city,
        cells.MAIL_MUN_NAME,
        province,
      ]),
      nameStreet: () => ({
        name: streetFromParts(name, type, direction, province),
        city: properCase(city),
        // People search by the postal town too: Dartmouth is legally Halifax.
        district:
          plainText(cells.MAIL_MUN_NAME) === plainText(city)
            ? ''
            : properCase(cells.MAIL_MUN_NAME),
        province,
      }),
      civic: readCivic(`${cells.CIVIC_NO} ${cells.CIVIC_NO_SUFFIX}`.trim()),
      postalCode: readPostalCode(cells.MAIL_POSTAL_CODE),
    };
  });

/** Statistics Canada's National Address Register, whose addresses and coordinates are in separate files. */
export async function* readNationalRegister(
  db: Database,
  files: SourceFile[],
  onRows: (count: number) => void,
): AsyncGenerator<AddressRow[]> {
  if (files.length === 0) return;
  const locations = files.filter(({ name }) => /^Location/i.test(name));
  const addresses = files.filter(file => !locations.includes(file));
  if (locations.length === 0 || addresses.length === 0) {
    throw new Error(
      'The National Address Register needs both its Addresses and its Locations: give its whole zip or folder.',
    );
  }

  await stageLocations(db, locations, onRows);
  for (const file of addresses) {
    for await (const batch of addressBatches(file)) {
      const { rows } = await sql<LatLng & { guid: string }>`
        select * from locations where guid = any(${batch.map(({ guid }) => guid)})
      `.execute(db.query);
      const points = new Map(rows.map(({ guid, ...point }) => [guid, point]));
      yield batch.map(row => ({ ...row, point: points.get(row.guid) }));
    }
  }
}
