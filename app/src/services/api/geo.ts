import type { FoundPlace, LatLng, Surroundings } from '@mitaine/contract';
import { bodyOf, type Http } from './client';

export const spellPoint = ({ lat, lng }: LatLng, decimals: number) =>
  `${lat.toFixed(decimals)},${lng.toFixed(decimals)}`;

export const searchPlaces = (http: Http, q: string, near?: string) =>
  http.get<FoundPlace[]>('/geo/search', { params: { q, near } }).then(bodyOf);

export const fetchSurroundings = (http: Http, at: string) =>
  http.get<Surroundings>('/geo/reverse', { params: { at } }).then(bodyOf);
