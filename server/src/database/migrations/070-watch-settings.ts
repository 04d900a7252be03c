const listOfWatch = (table: string, columns: string) => `
  create table ${table} (
    id uuid primary key default gen_random_uuid(),
    sequence bigint generated always as identity,
    watch_id uuid not null references watches on delete cascade,
    revision integer not null,
    removing boolean not null default false,
    ${columns}
  );
  create index on ${table} (watch_id);
`;

export const watchSettings = `
  alter table watches add class_mode_enabled boolean not null default true;

  create table setting_revisions (
    watch_id uuid not null references watches on delete cascade,
    name text not null,
    latest integer not null default 1,
    synced integer not null default 0,
    overdue integer not null default 0,
    primary key (watch_id, name)
  );

  ${listOfWatch(
    'contacts',
    `name text not null,
    phone text not null,
    relation text not null,
    allow_voice boolean not null,
    allow_video boolean not null,
    is_emergency boolean not null,
    family_id uuid not null,
    user_id uuid,
    unique (user_id, watch_id),
    foreign key (family_id, user_id) references memberships on delete cascade`,
  )}

  ${listOfWatch(
    'class_schedules',
    `weekdays integer[] not null,
    start text not null,
    "end" text not null,
    enabled boolean not null default true`,
  )}

  ${listOfWatch(
    'days_off',
    `label text,
    first_day text not null,
    last_day text not null`,
  )}

  ${listOfWatch(
    'alarms',
    `label text not null,
    time text not null,
    weekdays integer[] not null,
    category text not null,
    enabled boolean not null default true`,
  )}
`;
