import { properCase, streetFromText } from '../labels';
import { PROVINCES } from '../vocabulary';
import { plainText } from '../words';
import {
  legible,
  readCivic,
  readPoint,
  readPostalCode,
  type AddressRow,
} from './address-row';
import { batchesOf, type SourceFile } from './source-files';

const COLUMNS = {
  required: ['LON', 'LAT', 'NUMBER', 'STREET'],
  optional: ['CITY', 'DISTRICT', 'REGION', 'POSTCODE'],
} as const;

const provinceCode = (region: string) =>
  PROVINCES.find(names =>
    names.some(name => plainText(name) === plainText(region)),
  )?.[0] ?? '';

export const readOpenAddresses = (file: SourceFile) =>
  batchesOf(file, COLUMNS, (cells): AddressRow => ({
    streetCells: legible([
      cells.STREET,
      cells.CITY,
      cells.DISTRICT,
      cells.REGION,
    ]),
    nameStreet() {
      const province = provinceCode(cells.REGION);
      return {
        name: streetFromText(cells.STREET, province),
        city: properCase(cells.CITY),
        district: properCase(cells.DISTRICT),
        province,
      };
    },
    civic: readCivic(cells.NUMBER),
    postalCode: readPostalCode(cells.POSTCODE),
    point: readPoint(cells, 'LAT', 'LON'),
  }));
