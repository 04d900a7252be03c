import {
  displaced,
  MINUTE,
  SECOND,
  type Fix,
  type LatLng,
} from '@mitaine/contract';

export const reportIntervalMs = (moving: boolean) =>
  moving ? 30 * SECOND : 2 * MINUTE;

const RECEPTION = {
  outdoors: { source: 'gps', bestM: 5, worstM: 15 },
  indoors: { source: 'wifi', bestM: 15, worstM: 35 },
} as const;

/** What a receiver makes of a true position: near it, and within the accuracy that it states. */
export function measure(truth: LatLng, indoors: boolean, atMs: number): Fix {
  const { source, bestM, worstM } = RECEPTION[indoors ? 'indoors' : 'outdoors'];
  const accuracyM = Math.round(bestM + Math.random() * (worstM - bestM));
  const errorM = accuracyM * Math.random() ** 2;
  const bearing = Math.random() * 2 * Math.PI;
  return {
    ...displaced(truth, errorM * Math.cos(bearing), errorM * Math.sin(bearing)),
    accuracyM,
    source,
    recordedAt: new Date(atMs).toISOString(),
  };
}
