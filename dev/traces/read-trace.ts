import { readFile } from 'node:fs/promises';
import { FixDto, isRecord, parseDto, type Fix } from '@mitaine/contract';
import { Advice, messageOf } from '../command-line';

const FAULTS_SHOWN = 10;
const ANY_TIME = new Date(0).toISOString();

/** One line of a recorded day. */
export interface TracePoint extends Omit<Fix, 'recordedAt'> {
  /** Seconds since the first fix. */
  t: number;
}

function parseLine(line: string): TracePoint {
  const given: unknown = JSON.parse(line);
  if (!isRecord(given)) throw new Error('not a JSON object');

  const { t } = given;
  if (typeof t !== 'number' || !Number.isFinite(t) || t < 0) {
    throw new Error('t is not a number of seconds');
  }
  const { value, fields } = parseDto(
    FixDto,
    { ...given, recordedAt: ANY_TIME },
    { ignoreUnknown: true },
  );
  if (fields) {
    const faults = Object.entries(fields).map(
      ([field, code]) => `${field} is ${code.replaceAll('_', ' ')}`,
    );
    throw new Error(faults.join(', '));
  }
  const { lat, lng, accuracyM, source } = value;
  return { t, lat, lng, accuracyM, source };
}

/** The fixes of a recorded day in time order, the first at 0. Any bad line refuses them all. */
export function parseTrace(text: string, fileName: string): TracePoint[] {
  const points: TracePoint[] = [];
  const faults: string[] = [];
  for (const [index, untrimmed] of text.split('\n').entries()) {
    const line = untrimmed.trim();
    try {
      if (line) points.push(parseLine(line));
    } catch (error) {
      faults.push(`${fileName}, line ${index + 1}: ${messageOf(error)}`);
    }
  }

  const unshown = faults.splice(FAULTS_SHOWN).length;
  if (unshown > 0) faults.push(`and ${unshown} more`);
  if (faults.length > 0) throw new Advice(faults.join('\n'));

  const [first] = points.sort((a, b) => a.t - b.t);
  if (!first) throw new Advice(`${fileName} holds no fix.`);
  return points.map(point => ({ ...point, t: point.t - first.t }));
}

export async function readTrace(path: string): Promise<TracePoint[]> {
  const text = await readFile(path, 'utf8').catch((error: unknown) => {
    throw new Advice(`Cannot read ${path}: ${messageOf(error)}`);
  });
  return parseTrace(text, path);
}
