export const zones = `
  create table zones (
    id uuid primary key default gen_random_uuid(),
    sequence bigint generated always as identity,
    family_id uuid not null references families on delete cascade,
    name text not null,
    lat double precision not null,
    lng double precision not null,
    radius_m integer not null,
    notify_enter boolean not null default true,
    notify_exit boolean not null default true,
    enabled boolean not null default true
  );
  create index on zones (family_id);
`;
