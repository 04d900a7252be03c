import { latitude, longitude, type LatLng } from './geometry';
import { Field, isRecord } from './validation/dto';
import { line, optional, rule } from './validation/rules';

export const PLACE_QUERY_LENGTH = 200;

export interface FoundPlace extends LatLng {
  label: string;
  kind: 'address' | 'street' | 'city' | 'postal';
}

/** What a point is near. */
export interface Surroundings {
  /** A number and a street, only when one stands right there. */
  address: string | null;
  /** That address's city, or else the nearest city or neighbourhood. */
  locality: string;
}

/** `LAT,LNG` in a query string. */
const spelledPoint = rule(
  { type: 'string', example: '45.5318,-73.5848' },
  value =>
    isRecord(value)
      ? (latitude.check(value.lat) ?? longitude.check(value.lng))
      : 'invalid',
  value => {
    if (value === '') return undefined;
    const [, lat, lng] =
      (typeof value === 'string' && /^(-?[\d.]+), ?(-?[\d.]+)$/.exec(value)) ||
      [];
    return lat && lng ? { lat: Number(lat), lng: Number(lng) } : value;
  },
);

export class PlaceSearchDto {
  @Field(line(PLACE_QUERY_LENGTH)) q!: string;
  @Field(optional(spelledPoint)) near?: LatLng;
}

export class SurroundingsQueryDto {
  @Field(spelledPoint) at!: LatLng;
}
