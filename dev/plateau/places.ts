import { toLatLng, type GridPoint } from './grid';

const place = (name: string, address: string, point: GridPoint) => ({
  name,
  address,
  ...point,
  ...toLatLng(point),
});

/** Where the demo's children spend their days. Each is both a grid point and a LatLng. */
export const PLACES = {
  home: place('Maison', '4695, rue Fabre', { u: 350, v: -420 }),
  school: place('École', '505, avenue Laurier Est', { u: -578, v: 30 }),
  park: place('Parc Laurier', 'Parc Laurier', { u: -120, v: 210 }),
};

export type PlaceName = keyof typeof PLACES;
export const PLACE_NAMES = Object.keys(PLACES) as PlaceName[];
