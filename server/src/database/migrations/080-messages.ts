export const messages = `
  -- With a watch and a user, that member's thread with that child. With neither, the Family group.
  create table threads (
    id uuid primary key default gen_random_uuid(),
    family_id uuid not null references families on delete cascade,
    user_id uuid,
    watch_id uuid references watches on delete cascade,
    last_sequence integer not null default 0,
    foreign key (family_id, user_id) references memberships on delete cascade,
    unique nulls not distinct (family_id, user_id, watch_id),
    check ((user_id is null) = (watch_id is null))
  );
  create index on threads (watch_id);

  -- user_id is the sender, and null when that is the thread's watch.
  create table messages (
    thread_id uuid not null references threads on delete cascade,
    sequence integer not null,
    id text not null,
    given_id text not null,
    user_id uuid references users on delete cascade,
    kind text not null,
    body sealed,
    media_format text,
    duration_s integer,
    width integer,
    height integer,
    call_media text,
    delivered boolean not null,
    created_at timestamptz not null,
    primary key (thread_id, sequence),
    unique (thread_id, id),
    unique nulls not distinct (thread_id, given_id, user_id)
  );
  create index on messages (user_id);
  create index on messages (thread_id, sequence) where not delivered;

  create table message_media (
    thread_id uuid not null,
    sequence integer not null,
    content sealed not null,
    primary key (thread_id, sequence),
    foreign key (thread_id, sequence) references messages on delete cascade
  );
  -- What is encrypted does not compress.
  alter table message_media alter content set storage external;

  create table read_marks (
    family_id uuid not null,
    user_id uuid not null,
    thread_id uuid not null references threads on delete cascade,
    read_through integer not null,
    primary key (thread_id, user_id),
    foreign key (family_id, user_id) references memberships on delete cascade
  );
  create index on read_marks (family_id, user_id);
`;
