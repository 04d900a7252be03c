import { isRecord } from '@mitaine/contract';

/** A summary holds a list, which holds an alert; a list holds a watch, which holds a fix. */
const DEEPEST = 3;

const placesAWatch = (record: Record<string, unknown>) =>
  record.watchId !== undefined &&
  (typeof record.lat === 'number' ||
    typeof record.inside === 'boolean' ||
    (record.occurredAt !== undefined && record.zoneName !== undefined));

/**
 * Whether an answer or an event tells where a child is or was, by coordinates
 * or by a zone. It goes by shape, so that a new route cannot forget to say so.
 */
export function holdsSighting(value: unknown, depth = DEEPEST): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (isRecord(value) && placesAWatch(value)) return true;
  const isJson = Array.isArray(value) || value.constructor === Object;
  return (
    isJson &&
    depth > 0 &&
    Object.values(value).some(part => holdsSighting(part, depth - 1))
  );
}
