import { displaced, type LatLng } from '@mitaine/contract';

/** Metres along the Plateau's two street directions: `u` at bearing 33°, `v` at bearing 303°. */
export interface GridPoint {
  u: number;
  v: number;
}

const ORIGIN: LatLng = { lat: 45.5318, lng: -73.5848 };
const U_BEARING = (33 * Math.PI) / 180;
const COS = Math.cos(U_BEARING);
const SIN = Math.sin(U_BEARING);
const ONE_METRE_AWAY = displaced(ORIGIN, 1, 1);

export const toLatLng = ({ u, v }: GridPoint): LatLng =>
  displaced(ORIGIN, u * COS + v * SIN, u * SIN - v * COS);

export function toGrid({ lat, lng }: LatLng): GridPoint {
  const north = (lat - ORIGIN.lat) / (ONE_METRE_AWAY.lat - ORIGIN.lat);
  const east = (lng - ORIGIN.lng) / (ONE_METRE_AWAY.lng - ORIGIN.lng);
  return { u: north * COS + east * SIN, v: north * SIN - east * COS };
}

export const metresBetween = (a: GridPoint, b: GridPoint) =>
  Math.hypot(b.u - a.u, b.v - a.v);
