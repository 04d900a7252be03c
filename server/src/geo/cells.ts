import { displaced, type LatLng } from '@mitaine/contract';

// Addresses are filed by squares of a thousandth of a degree, some 110 by 80 m.
// A B-tree over those is several times quicker to fill than a spatial index.
const PER_DEGREE = 1000;
const PER_ROW = 360 * PER_DEGREE;

const rowOf = ({ lat }: LatLng) => Math.floor(lat * PER_DEGREE);
const columnOf = ({ lng }: LatLng) => Math.floor((lng + 180) * PER_DEGREE);

export const cellOf = (point: LatLng) =>
  rowOf(point) * PER_ROW + columnOf(point);

export const isInCanada = ({ lat, lng }: LatLng) =>
  lat > 41 && lat < 84 && lng > -142 && lng < -52;

/** Every cell that holds a point within `radiusM`, and none abroad. */
export function cellsAround(point: LatLng, radiusM: number): number[] {
  if (!isInCanada(point)) return [];
  const from = displaced(point, -radiusM, -radiusM);
  const to = displaced(point, radiusM, radiusM);
  const cells: number[] = [];
  for (let row = rowOf(from); row <= rowOf(to); row++) {
    for (let column = columnOf(from); column <= columnOf(to); column++) {
      cells.push(row * PER_ROW + column);
    }
  }
  return cells;
}
