import type { FoundPlace, LatLng } from '@mitaine/contract';
import { Injectable } from '@nestjs/common';
import { GeoRepository } from './geo.repository';
import { addressLabel } from './labels';
import {
  isPremature,
  isTelling,
  parseQuery,
  tsquery,
  type PlaceQuery,
  type Reading,
  type Term,
} from './query';
import { costOf, type Candidate } from './ranking';
import { SurroundingsService } from './surroundings.service';
import { oneSlipFrom, standard } from './words';

const RESULTS = 8;
const MENDABLE = /^[a-z]{3,24}$/;

type Loosening = (terms: Term[]) => Term[] | Promise<Term[]>;

function labelOf(place: Candidate, withDistrict: boolean): string {
  const { civic, name, district, city, province } = place;
  return [
    civic ? addressLabel(civic, name) : name,
    withDistrict && district,
    city,
    province,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The district is named only where it tells two results apart. */
function asResults(places: Candidate[]): FoundPlace[] {
  const labels = places.map(place => labelOf(place, false));
  return places.map(place => {
    const label = labelOf(place, false);
    const hasTwin = labels.indexOf(label) !== labels.lastIndexOf(label);
    return {
      label: labelOf(place, hasTwin),
      lat: place.lat,
      lng: place.lng,
      kind: place.civic ? 'address' : place.kind,
    };
  });
}

@Injectable()
export class SearchService {
  /** As typed; without the street's type and direction; then with a typo mended too. */
  private readonly loosenings: Loosening[] = [
    terms => terms,
    terms => (terms.every(isTelling) ? [] : terms.filter(isTelling)),
    terms => this.mended(terms.filter(isTelling)),
  ];

  constructor(
    private readonly geo: GeoRepository,
    private readonly surroundings: SurroundingsService,
  ) {}

  async search(text: string, near?: LatLng): Promise<FoundPlace[]> {
    const query = parseQuery(text);
    const byPostalCode = await this.byPostalCode(query);
    // A postal code says where to look better than the child's position does.
    const byName = await this.byName(query, byPostalCode[0] ?? near);
    return [...byName, ...byPostalCode]
      .filter(
        ({ label }, index, all) =>
          all.findIndex(other => other.label === label) === index,
      )
      .slice(0, RESULTS);
  }

  private async byName({ readings, civic }: PlaceQuery, near?: LatLng) {
    const ranked: { place: Candidate; cost: number }[] = [];
    for (const loosen of this.loosenings) {
      let isAnswered = false;
      for (const reading of readings) {
        const terms = await loosen(reading.terms);
        for (const place of await this.find({ ...reading, terms }, near)) {
          ranked.push({ place, cost: costOf(place, reading, near) });
          isAnswered ||= !reading.civic || !!place.civic;
        }
      }
      if (isAnswered) break;
    }

    const best: Candidate[] = [];
    for (const { place } of ranked.sort((a, b) => a.cost - b.cost)) {
      const isRepeat = best.some(
        ({ id, civic: shown }) =>
          id === place.id &&
          (!place.civic || shown?.suffix === place.civic.suffix),
      );
      if (!isRepeat && best.push(place) === RESULTS) break;
    }
    return asResults(await this.pinStreets(best, civic?.number, near));
  }

  private async find({ civic, terms }: Reading, near?: LatLng) {
    if (isPremature({ civic, terms })) return [];
    const matching = tsquery(terms);
    const found = await Promise.all([
      civic
        ? this.geo.addresses(matching, civic.number, near)
        : this.geo.names('city', matching, near),
      this.geo.names('street', matching, near),
    ]);
    return found.flat();
  }

  private async mended(terms: Term[]): Promise<Term[]> {
    const slips = terms.map(({ typed }) =>
      MENDABLE.test(typed)
        ? [...new Set(oneSlipFrom(typed).map(standard))]
        : [],
    );
    const known = await this.geo.knownWords(slips.flat());
    return terms.map((term, index) => ({
      ...term,
      spellings: [
        ...term.spellings,
        ...(slips[index] ?? []).filter(word => known.has(word)),
      ],
    }));
  }

  /** A street can run for kilometres, so its pin goes where the searcher most likely means. */
  private async pinStreets(
    places: Candidate[],
    number?: number,
    near?: LatLng,
  ) {
    const streets = places.filter(
      ({ kind, civic }) => kind === 'street' && !civic,
    );
    if (streets.length === 0) return places;
    const ids = streets.map(({ id }) => id);
    const points = await this.geo.pointsOnStreets(ids, number, near);
    return places.map(place =>
      streets.includes(place) ? { ...place, ...points.get(place.id) } : place,
    );
  }

  private async byPostalCode({
    postalCode,
    civic,
  }: PlaceQuery): Promise<FoundPlace[]> {
    if (!postalCode) return [];
    const [area, unit] = [postalCode.slice(0, 3), postalCode.slice(3)];
    const doors = unit
      ? await this.geo.addressesWithPostalCode(postalCode)
      : [];
    const numbered = doors.filter(door => door.civic.number === civic?.number);
    if (numbered.length > 0) return asResults(numbered.slice(0, RESULTS));

    const middle = doors[Math.floor(doors.length / 2)];
    const point = middle ?? (await this.geo.postalArea(area));
    if (!point) return [];
    const [around] = await this.surroundings.describe([point]);
    const label = [middle ? `${area} ${unit}` : area, around?.locality]
      .filter(Boolean)
      .join(', ');
    return [{ label, lat: point.lat, lng: point.lng, kind: 'postal' }];
  }
}
