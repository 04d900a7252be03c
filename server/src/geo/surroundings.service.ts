import { distanceM, type LatLng, type Surroundings } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { cellsAround } from './cells';
import { GeoRepository } from './geo.repository';
import { addressLabel } from './labels';

/** Farther than this, the nearest address may well be on another street. */
const ADDRESS_WITHIN_M = 60;
const LOCALITY_WITHIN_M = 100_000;

function nearest<T extends LatLng>(
  point: LatLng,
  places: T[],
  withinM: number,
) {
  let best: T | undefined;
  let bestM = withinM;
  for (const place of places) {
    const metres = distanceM(point, place);
    if (metres < bestM) [best, bestM] = [place, metres];
  }
  return best;
}

/** Reverse look-up, from our own tables. */
@Injectable()
export class SurroundingsService {
  constructor(private readonly geo: GeoRepository) {}

  /** What each point is near, in two queries for all. Null when far from anything known. */
  async describe(points: LatLng[]): Promise<(Surroundings | null)[]> {
    if (points.length === 0) return [];
    const addresses = await this.geo.nearestAddresses(
      points.map(({ lat, lng }) => ({
        lat,
        lng,
        cells: cellsAround({ lat, lng }, ADDRESS_WITHIN_M),
      })),
    );
    const doors = points.map(point =>
      nearest(point, addresses, ADDRESS_WITHIN_M),
    );
    const cities = await this.geo.citiesAround(
      points.flatMap(({ lat, lng }, index) =>
        doors[index]?.city ? [] : { lat, lng },
      ),
    );
    return points.map((point, index) => {
      const door = doors[index];
      const locality =
        door?.city || nearest(point, cities, LOCALITY_WITHIN_M)?.name;
      if (!locality) return null;
      return {
        address: door ? addressLabel(door, door.name) : null,
        locality,
      };
    });
  }
}
