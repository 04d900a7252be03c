import { isRecord } from '@mitaine/contract';
import {
  hashKey,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type { Effect, OutboxItem } from './edit';

export interface Identified {
  id: string;
}

/** A record as the user last left it: `waiting` while an edit of it is in the outbox. */
export type Shown<T> = T & { waiting?: boolean };

export type Editable = Identified | Identified[] | InfiniteData<Identified[]>;

export const isIdentified = (value: unknown): value is Identified =>
  isRecord(value) && typeof value.id === 'string';

export function itemsFor(items: OutboxItem[], queryKey: QueryKey) {
  const hash = hashKey(queryKey);
  return items.filter(item => hashKey(item.effect.queryKey) === hash);
}

const holds = (records: Identified[], id: string) =>
  records.some(record => record.id === id);

function applyTo<T extends Identified>(records: T[], effect: Effect): T[] {
  const { kind, recordId: id, fields } = effect;
  if (kind === 'remove') return records.filter(record => record.id !== id);
  if (kind === 'create' && !holds(records, id)) {
    return [...records, { ...fields, id } as T];
  }
  return records.map(record =>
    record.id === id ? { ...record, ...fields } : record,
  );
}

/**
 * Lays the waiting edits over what the server said. The cache never holds them,
 * so a refetch cannot undo one, and a refused one needs no rolling back.
 */
export function withEdits<T extends Identified>(
  records: T[],
  items: OutboxItem[],
): Shown<T>[] {
  return items
    .filter(item => !item.refusal)
    .map(({ effect }) => ({
      ...effect,
      fields: { ...effect.fields, waiting: true },
    }))
    .reduce(applyTo<T>, records);
}

/** A query's data once the server has accepted an edit of it. */
export function withAnswer(
  data: Editable,
  effect: Effect,
  answer: unknown,
): Editable {
  // A removal that answers with the record, as when a watch has yet to obey, keeps it.
  const kind = effect.kind === 'create' ? 'create' : 'update';
  const done: Effect = isIdentified(answer)
    ? { ...effect, kind, recordId: answer.id, fields: answer }
    : effect;

  if (Array.isArray(data)) return applyTo(data, done);
  if (!('pages' in data)) return applyTo([data], done)[0] ?? data;

  // A feed comes newest first.
  const [newest = [], ...older] = data.pages;
  const isKnown = data.pages.some(page => holds(page, done.recordId));
  // Its event came first, and a later one may have changed it since.
  if (isKnown && done.kind === 'create') return data;
  const pages = isKnown
    ? data.pages.map(page =>
        holds(page, done.recordId) ? applyTo(page, done) : page,
      )
    : [[...applyTo([], done), ...newest], ...older];
  return { ...data, pages };
}
