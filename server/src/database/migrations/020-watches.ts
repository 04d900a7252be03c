export const watches = `
  create table stock (
    imei text primary key,
    pairing_code_hash bytea not null,
    secret_hash bytea not null,
    ever_paired boolean not null default false,
    pairing_opened_at timestamptz
  );

  -- Every fix rewrites its watch's row: spare room keeps that off the indexes.
  create table watches (
    id uuid primary key default gen_random_uuid(),
    family_id uuid not null references families on delete cascade,
    imei text not null unique references stock,
    child_name text not null,
    birth_year integer not null,
    time_zone text not null,
    photo_id uuid,
    paired_at timestamptz not null,
    link_id uuid,
    server_id uuid,
    last_seen_at timestamptz,
    battery integer,
    last_position json,
    rule_memory json not null default '{}'
  ) with (fillfactor = 50);
  create index on watches (family_id);

  create table consents (
    watch_id uuid primary key references watches on delete cascade,
    user_id uuid references users on delete set null,
    wording text not null,
    given_at timestamptz not null
  );
  create index on consents (user_id);

  create table child_photos (
    watch_id uuid primary key references watches on delete cascade,
    content sealed not null
  );

  -- The key is what makes a fix a duplicate, and the order in which it is read.
  create table positions (
    watch_id uuid not null references watches on delete cascade,
    recorded_at timestamptz not null,
    lat double precision not null,
    lng double precision not null,
    received_at timestamptz not null,
    id uuid not null,
    accuracy_m integer not null,
    source text not null,
    primary key (watch_id, recorded_at, lat, lng)
  );

  create table handled_frames (
    imei text not null references stock on delete cascade,
    frame_id text not null,
    handled_at timestamptz not null,
    primary key (imei, frame_id)
  );

  create table commands (
    id uuid primary key default gen_random_uuid(),
    sequence bigint generated always as identity,
    watch_id uuid not null references watches on delete cascade,
    name text not null,
    payload json not null,
    created_at timestamptz not null
  );
  create index on commands (watch_id);

  create table idempotency_keys (
    user_id uuid not null references users on delete cascade,
    key text not null,
    fingerprint bytea not null,
    answer sealed not null,
    family_id uuid references families on delete cascade,
    watch_id uuid references watches on delete cascade,
    created_at timestamptz not null,
    primary key (user_id, key)
  );
  create index on idempotency_keys (family_id);
  create index on idempotency_keys (watch_id);
`;
