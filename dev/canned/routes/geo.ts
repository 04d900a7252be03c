import type { FoundPlace, Surroundings } from '@mitaine/contract';
import { PLACES } from '../../plateau/places';
import type { Routes } from '../routing';

const { address, lat, lng } = PLACES.school;

export const geo: Routes = {
  'GET /geo/search': (): FoundPlace[] => [
    { label: address, lat, lng, kind: 'address' },
  ],
  'GET /geo/reverse': (): Surroundings => ({
    address: null,
    locality: 'Montréal',
  }),
};
