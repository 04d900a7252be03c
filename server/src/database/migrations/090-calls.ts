export const calls = `
  create table calls (
    id uuid primary key default gen_random_uuid(),
    family_id uuid not null,
    user_id uuid not null,
    watch_id uuid not null references watches on delete cascade,
    sign_in_id uuid,
    initiator text not null,
    media text not null,
    state text not null default 'ringing',
    ending text,
    started_at timestamptz not null,
    answered_at timestamptz,
    ended_at timestamptz,
    user_heard_at timestamptz,
    watch_heard_at timestamptz,
    foreign key (family_id, user_id) references memberships on delete cascade
  );
  create unique index on calls (watch_id) where ended_at is null;
  create index on calls (sign_in_id) where ended_at is null;
  create index on calls (watch_id);
  create index on calls (user_id);
  create index on calls (ended_at);
`;
