import { metresBetween, type GridPoint } from './grid';
import { STREETS, type Axis } from './streets';

export interface Route {
  lengthM: number;
  /** Where a walker is after so many metres. Past the end, that is the end. */
  pointAt: (metres: number) => GridPoint;
}

const cheapestStreet = (along: Axis, cost: (at: number) => number) =>
  STREETS.filter(street => street.along === along)
    .map(street => street.at)
    .reduce((best, at) => (cost(at) < cost(best) ? at : best));

/** Down the nearest street, along one cross street, then up the destination's. */
function cornersBetween(from: GridPoint, to: GridPoint): GridPoint[] {
  const first = cheapestStreet('v', u => Math.abs(u - from.u));
  const last = cheapestStreet('v', u => Math.abs(u - to.u));
  const cross =
    first === last
      ? to.v
      : cheapestStreet('u', v => Math.abs(v - (from.v + to.v) / 2));
  return [
    { u: first, v: from.v },
    { u: first, v: cross },
    { u: last, v: cross },
    { u: last, v: to.v },
    to,
  ];
}

export function routeBetween(from: GridPoint, to: GridPoint): Route {
  const legs = cornersBetween(from, to).map((end, index, corners) => {
    const start = corners[index - 1] ?? from;
    return { start, end, lengthM: metresBetween(start, end) };
  });

  return {
    lengthM: legs.reduce((total, leg) => total + leg.lengthM, 0),
    pointAt(metres) {
      let left = metres;
      for (const { start, end, lengthM } of legs) {
        if (left < lengthM) {
          return {
            u: start.u + ((end.u - start.u) * left) / lengthM,
            v: start.v + ((end.v - start.v) * left) / lengthM,
          };
        }
        left -= lengthM;
      }
      return { u: to.u, v: to.v };
    },
  };
}
