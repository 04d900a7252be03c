import {
  parseDto,
  type DtoClass,
  type ErrorCode,
  type FieldErrors,
  type Me,
} from '@mitaine/contract';
import type { World } from './world';

export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: FieldErrors,
  ) {
    super(code);
  }
}

export interface Call {
  world: World;
  path: string;
  body: unknown;
  token: string;
  param: (name: string) => string;
  /** Refuses the call if nobody is signed in. */
  user: () => Me;
}

/** Keyed as `'GET /me'`. A handler returns its answer, or nothing for a 204. */
export type Routes = Record<string, (call: Call) => unknown>;

export function checked<T extends object>(Dto: DtoClass<T>, body: unknown): T {
  const { value, fields } = parseDto(Dto, body);
  if (!value) throw new Refusal('invalid_input', fields);
  return value;
}

export function found<T extends { id: string }>(records: T[], id: string): T {
  const record = records.find(candidate => candidate.id === id);
  if (!record) throw new Refusal('not_found');
  return record;
}
