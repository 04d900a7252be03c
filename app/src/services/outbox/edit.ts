import type { FieldErrors } from '@mitaine/contract';
import type { QueryKey } from '@tanstack/react-query';
import type { LocalFile } from '../../device/parts';
import type { FailureCode } from '../api/failure';

/** A request as plain data, so that it can wait on disk. */
export interface Write {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  /** Makes the request multipart, with `body` as its other fields. */
  upload?: { field: string; file: LocalFile };
}

/** What a write does to one record, shown until the server's answer takes its place. */
export interface Effect {
  kind: 'create' | 'update' | 'remove';
  /** The query that holds the record: alone, in a list, or in the pages of a feed. */
  queryKey: QueryKey;
  /** A new record has an id from `newId` until the server gives it its own. */
  recordId: string;
  fields?: object;
}

export interface Edit {
  write: Write;
  effect: Effect;
  /** Names the edit in the notice of its refusal. Null if its own screen shows that. */
  label: string | null;
  /** For a write that the user did not ask for: refused, it is dropped without a word. */
  expendable?: boolean;
}

export interface OutboxItem extends Edit {
  id: string;
  /** Its place in the queue. */
  rank: number;
  idempotencyKey: string;
  refusal?: { code: FailureCode; fields: FieldErrors };
}
