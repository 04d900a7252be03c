import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { LatLng } from '@mitaine/contract';
import { Advice, messageOf } from '../command-line';
import { readTrace, type TracePoint } from './read-trace';

/** A reference stay. Its times are seconds since the day's first fix. */
export interface Stay extends LatLng {
  from: number;
  to: number;
}

export interface RecordedDay {
  trace: TracePoint[];
  stays: Stay[];
}

/** Reads a folder's `stays.json`, and the `NAME.jsonl` of each day that it names. */
export async function readRecordedDays(folder: string): Promise<RecordedDay[]> {
  const path = join(folder, 'stays.json');
  const staysByDay = await readFile(path, 'utf8')
    .then(text => JSON.parse(text) as Record<string, Stay[]>)
    .catch((error: unknown) => {
      throw new Advice(`Cannot read ${path}: ${messageOf(error)}`);
    });
  return Promise.all(
    Object.entries(staysByDay).map(async ([day, stays]) => ({
      trace: await readTrace(join(folder, `${day}.jsonl`)),
      stays,
    })),
  );
}
