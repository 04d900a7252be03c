import type { IsoTime } from '@mitaine/contract';
import { sql, type ColumnType, type Expression } from 'kysely';

/** A json column: read as `T`, written with `json(value)`. */
export type Json<T> = ColumnType<T, T | undefined, T>;

/** pg would write a JavaScript array as a PostgreSQL one. */
export const json = <T>(value: T) => sql<T>`${JSON.stringify(value)}::json`;

/** For `where(column, '=', anyId(ids))`: one parameter, however many ids, none included. */
export const anyId = (ids: readonly string[] | Expression<string[]>) =>
  sql<string>`any(${ids}::uuid[])`;

/** Selects a time as `toISOString` writes it. Over thousands of rows, a `Date` each is the slow part. */
export const asIsoTime = <Column extends string>(column: Column) =>
  sql<IsoTime>`to_char(
    ${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'
  )`.as(column);
