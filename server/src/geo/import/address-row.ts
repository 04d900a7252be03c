import { latitude, longitude, type LatLng, type Rule } from '@mitaine/contract';
import type { CivicNumber, GeoName } from '../geo.tables';

export type StreetName = Pick<
  GeoName,
  'name' | 'city' | 'district' | 'province'
>;

/** One row of any source. */
export interface AddressRow {
  /** The street's cells as written, which rows on one street share. */
  streetCells: string[];
  /** Called once for a street, not for each of its rows. */
  nameStreet: () => StreetName;
  civic?: CivicNumber;
  postalCode: string | null;
  point?: LatLng;
}

function degrees(cells: Record<string, string>, column: string, rule: Rule) {
  const text = cells[column] ?? '';
  const value = Number(text.replace(',', '.').replace('−', '-'));
  if (rule.check(value)) {
    throw new Error(
      `${column} must be in degrees, and is "${text.slice(0, 40)}".`,
    );
  }
  return value;
}

/** Undefined if either cell is empty, or both are zero. */
export function readPoint<Column extends string>(
  cells: Record<Column, string>,
  latColumn: NoInfer<Column>,
  lngColumn: NoInfer<Column>,
): LatLng | undefined {
  if (!cells[latColumn] || !cells[lngColumn]) return undefined;
  const lat = degrees(cells, latColumn, latitude);
  const lng = degrees(cells, lngColumn, longitude);
  return lat === 0 && lng === 0 ? undefined : { lat, lng };
}

export function readCivic(text: string): CivicNumber | undefined {
  // A spreadsheet may have written 3003 as 3,003 or 3003.0.
  const plain = text.replace(/(?<=^\d{1,3})[,.'\s](?=\d{3}$)|[.,]0+$/, '');
  const [, digits, suffix = ''] =
    /^(\d{1,7})(?!\d)[\s-]*(.{0,8})$/.exec(plain) ?? [];
  if (!digits) return undefined;
  return {
    number: Number(digits),
    suffix: suffix.replace('½', '1/2').toUpperCase(),
  };
}

export function readPostalCode(text: string): string | null {
  const code = text.replace(/\s/g, '').toUpperCase();
  return /^([A-Z]\d){3}$/.test(code) ? code : null;
}

/** Bytes that are not UTF-8 read as U+FFFD, and would give streets that no search finds. */
export function legible(cells: string[]): string[] {
  if (cells.some(cell => /[\uFFFD\0]/.test(cell))) {
    throw new Error('its text is not UTF-8. Save the file as CSV UTF-8.');
  }
  if (cells.some(cell => cell.length > 200)) {
    throw new Error('a name is over 200 characters.');
  }
  return cells;
}
