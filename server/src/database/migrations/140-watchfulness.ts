export const watchfulness = `
  create table arrivals (
    id uuid primary key default gen_random_uuid(),
    sequence bigint generated always as identity,
    watch_id uuid not null references watches on delete cascade,
    zone_id uuid not null references zones on delete cascade,
    time text not null,
    weekdays integer[] not null,
    enabled boolean not null,
    due_at timestamptz,
    wake_at timestamptz,
    asked boolean not null
  );
  create index on arrivals (watch_id);
  create index on arrivals (zone_id);
  create index on arrivals (wake_at);

  alter table alerts add resolved_at timestamptz;
  create index on alerts (watch_id)
    where type = 'watch_silent' and resolved_at is null;

  create table listening_spans (
    since timestamptz primary key,
    until timestamptz not null
  );
`;
