import type { ZoneDto } from '@mitaine/contract';
import { PLACE_NAMES, PLACES } from '../../plateau/places';
import type { SeedStep } from './context';

const RADII_M = { home: 125, school: 125, park: 200 };

export const drawZones: SeedStep = async ({ api, familyPath }) => {
  for (const place of PLACE_NAMES) {
    const { name, lat, lng } = PLACES[place];
    const zone: ZoneDto = { name, lat, lng, radiusM: RADII_M[place] };
    await api('POST', `${familyPath}/zones`, zone);
  }
};
