export const alerts = `
  alter table watches add column last_sos_at timestamptz;

  -- The family has no foreign key, so that an SOS takes no lock on it: the watch's cascades.
  create table alerts (
    id uuid primary key,
    sequence bigint generated always as identity,
    family_id uuid not null,
    watch_id uuid not null references watches on delete cascade,
    type text not null,
    zone_id uuid,
    details json not null,
    lat double precision,
    lng double precision,
    accuracy_m integer,
    position_at timestamptz,
    occurred_at timestamptz not null,
    created_at timestamptz not null,
    once_key text,
    mailed boolean not null default false,
    repeats integer not null default 0,
    acknowledged_by uuid references users on delete set null,
    acknowledged_at timestamptz
  );
  create index on alerts (family_id, occurred_at, sequence);
  create unique index on alerts (watch_id, type, once_key);
  create index on alerts (occurred_at);
  create index on alerts (position_at) where position_at is not null;
  create index on alerts (acknowledged_by) where acknowledged_by is not null;

  create table alert_reads (
    family_id uuid not null,
    user_id uuid not null,
    through_sequence bigint not null,
    primary key (family_id, user_id),
    foreign key (family_id, user_id) references memberships on delete cascade
  );
`;
