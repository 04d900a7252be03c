import { decimal } from './validation/rules';

export interface LatLng {
  lat: number;
  lng: number;
}

export const latitude = decimal(-90, 90);
export const longitude = decimal(-180, 180);

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** The haversine distance. */
export function distanceM(a: LatLng, b: LatLng): number {
  const h =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(h)));
}

/** Never more than `distanceM`, and far quicker. */
export const northSouthM = (a: LatLng, b: LatLng) =>
  Math.floor(Math.abs(b.lat - a.lat) * RADIANS * EARTH_RADIUS_M);

/** The point so many metres north and east of another. Good for a few kilometres. */
export function displaced(from: LatLng, northM: number, eastM: number): LatLng {
  const metresPerDegree = EARTH_RADIUS_M * RADIANS;
  return {
    lat: from.lat + northM / metresPerDegree,
    lng: from.lng + eastM / (metresPerDegree * Math.cos(from.lat * RADIANS)),
  };
}
