import type { LatLng } from '@mitaine/contract';
import type { Generated } from 'kysely';

export interface GeoName extends LatLng {
  kind: 'city' | 'street';
  name: string;
  /** These three are empty when unknown. A city has only its province. */
  city: string;
  district: string;
  province: string;
}

export interface CivicNumber {
  number: number;
  /** Such as `A` or `1/2`, or empty. */
  suffix: string;
}

export interface GeoTables {
  geoNames: GeoName & { id: Generated<number>; key: string };
  geoWords: { word: string };
  postalAreas: LatLng & { code: string };
  addresses: LatLng &
    CivicNumber & { streetId: number; cell: number; postalCode: string | null };
}
