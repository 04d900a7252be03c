/** By a field's name, or by a longitude of the city where every test takes place. */
export const holdsCoordinates = value =>
  /"(lat|lng)":-?\d|-73\.\d/.test(JSON.stringify(value ?? null));

const PLUMBING = [
  'listening_spans',
  'rate_limits',
  'servers',
  'socket_io_attachments',
];

/** Thousands of rows that nothing rewrites: the transaction that wrote each says enough, and is far quicker to read. */
const GAZETTEER = ['geo_names', 'geo_words', 'postal_areas'];

const rowAsText = table =>
  GAZETTEER.includes(table)
    ? 't.xmin::text'
    : `(to_jsonb(t) - 'last_seen_at')::text`;

/** A function that digests each table, and the jobs that wait. */
export async function tableDigester(server) {
  const tables = await server.sql(
    `select tablename from pg_tables where schemaname = 'public' and tablename != all($1)`,
    [PLUMBING],
  );
  const sources = [
    ...tables.map(({ tablename }) => [tablename, tablename]),
    [
      'jobs',
      `(select id from pgboss.job where data ?| '{familyId,watchId,userId}')`,
    ],
  ];
  const query = sources
    .map(
      ([name, source]) =>
        `select '${name}' as name, sum(hashtext(${rowAsText(name)})) from ${source} t`,
    )
    .join(' union all ');
  return () => server.sql({ name: 'digest', text: `${query} order by name` });
}
