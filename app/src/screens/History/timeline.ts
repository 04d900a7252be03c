import type { DayHistory, IsoTime, Silence, Stop } from '@mitaine/contract';

export interface StopEntry {
  from: IsoTime;
  stop: Stop;
  number: number;
  silences: Silence[];
}

const isDuring = (stop: Stop, { from }: Silence) =>
  from >= stop.arrivedAt && (stop.leftAt === null || from < stop.leftAt);

/** The day in order: each stop with its own silences, and the silences on the way between them. */
export function timelineOf({
  stops,
  silences,
}: Pick<DayHistory, 'stops' | 'silences'>): (StopEntry | Silence)[] {
  return [
    ...stops.map((stop, index) => ({
      from: stop.arrivedAt,
      stop,
      number: index + 1,
      // One that still lasts is told by the open stop itself.
      silences: silences.filter(
        silence => silence.to && isDuring(stop, silence),
      ),
    })),
    ...silences.filter(silence => !stops.some(stop => isDuring(stop, silence))),
  ].sort((a, b) => Date.parse(a.from) - Date.parse(b.from));
}
