import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';

/** Somewhere that sealed values are kept. */
export interface SealedPlace {
  name: string;
  table: RawBuilder<unknown>;
  primaryKey: RawBuilder<unknown>[];
  value: RawBuilder<Buffer>;
  assign: (sealed: Buffer) => RawBuilder<unknown>;
}

/** The catalog gives these names already quoted. */
interface CatalogRow {
  table: string;
  column: string;
  isJobData: boolean;
  primaryKey: string[];
}

function placeOf({
  table,
  column,
  isJobData,
  primaryKey,
}: CatalogRow): SealedPlace {
  if (primaryKey.length === 0) throw new Error(`${table} has no primary key.`);
  const stored = sql.raw<Buffer>(column);
  return {
    name: `${table}.${column}`,
    table: sql.raw(table),
    primaryKey: primaryKey.map(name => sql.raw(name)),
    value: isJobData ? sql`decode(data ->> 'sealed', 'base64')` : stored,
    assign: sealed =>
      isJobData
        ? sql`data = data || ${{ sealed: sealed.toString('base64') }}`
        : sql`${stored} = ${sealed}`,
  };
}

/** Every column of type `sealed`, and the `sealed` field of any job's data. */
export async function sealedPlaces(db: Database): Promise<SealedPlace[]> {
  const { rows } = await sql<CatalogRow>`
    select
      tables.oid::regclass::text as "table",
      quote_ident(attname) as "column",
      atttypid <> 'sealed'::regtype as is_job_data,
      array(
        select pg_get_indexdef(indexrelid, place, false)
        from pg_index, generate_series(1, indnkeyatts) as place
        where indrelid = tables.oid and indisprimary
        order by place
      ) as primary_key
    from pg_class as tables join pg_attribute on attrelid = tables.oid
    where relkind in ('r', 'p') and not relispartition and (
      atttypid = 'sealed'::regtype
      or (relnamespace = to_regnamespace('pgboss') and attname = 'data')
    )
    order by 1, 2
  `.execute(db.query);
  return rows.map(placeOf);
}
