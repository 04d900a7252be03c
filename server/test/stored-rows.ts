import { Sealer } from '../src/crypto/sealer';

/** The tables that hold nothing about a user, a family or a child, and why. */
export const IMPERSONAL_TABLES = {
  addresses: 'public street addresses',
  geo_names: 'public place names',
  geo_words: 'public place names',
  postal_areas: 'public postal areas',
  kysely_migration: 'the schema’s version',
  kysely_migration_lock: 'the schema’s version',
  listening_spans: 'when the servers could be reached',
  purges: 'which nights were purged',
  rate_limits: 'counts under keyed digests, purged each night',
  servers: 'which servers run',
  stock: 'what the factory made',
  'pgboss.queue': 'the kinds of job',
  'pgboss.schedule': 'recurring jobs, which take no data',
  'pgboss.subscription': 'unused',
  'pgboss.version': 'the schema’s version',
};

/** Every row of every table that the database lists, by table, with what is sealed opened. */
export async function storedRows(server) {
  const sealer = server.get(Sealer);
  const tables = await server.sql(`
    select oid::regclass::text as name, array(
      select attname::text from pg_attribute
      where attrelid = pg_class.oid and atttypid = 'sealed'::regtype
    ) as sealed
    from pg_class
    where relkind in ('r', 'p', 'm') and not relispartition
      and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')`);

  const stored = {};
  for (const { name, sealed } of tables) {
    const readable = ([column, value]) => {
      if (value?.sealed) {
        const letter = sealer.open(Buffer.from(value.sealed, 'base64'));
        return [column, { ...value, sealed: String(letter) }];
      }
      if (!Buffer.isBuffer(value)) return [column, value];
      return [
        column,
        String(sealed.includes(column) ? sealer.open(value) : value),
      ];
    };
    stored[name] = (await server.sql(`select * from ${name}`)).map(row =>
      Object.fromEntries(Object.entries(row).map(readable)),
    );
  }
  return stored;
}

/** The rows in which any of these texts shows, by table. Tables with none are left out. */
export const rowsMentioning = (stored, texts) =>
  Object.fromEntries(
    Object.entries(stored)
      .map(([table, rows]) => [
        table,
        rows.filter(row => {
          const whole = JSON.stringify(row);
          return texts.some(text => whole.includes(text));
        }),
      ])
      .filter(([, rows]) => rows.length > 0),
  );
