/** By a field's name, or by a longitude of the city where every test takes place. */
export const holdsCoordinates = value =>
  /"(lat|lng)":-?\d|-73\.\d/.test(JSON.stringify(value ?? null));

const PLUMBING = [
  'listening_spans',
  'rate_limits',
  'servers',
  'socket_io_attachments',
];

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
        `select '${name}' as name, sum(hashtext((to_jsonb(t) - 'last_seen_at')::text)) from ${source} t`,
    )
    .join(' union all ');
  return () => server.sql({ name: 'digest', text: `${query} order by name` });
}
