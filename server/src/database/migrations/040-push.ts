export const push = `
  -- Only what the user chose: a category that is absent has its default.
  alter table users add column notifications jsonb not null default '{}';

  create table push_tokens (
    token text primary key,
    user_id uuid not null references users on delete cascade,
    sign_in_id uuid not null references sign_ins on delete cascade,
    platform text not null,
    allowed boolean not null,
    rings_when_silenced boolean not null,
    registered_at timestamptz not null
  );
  create index on push_tokens (user_id);
  create index on push_tokens (sign_in_id);
`;
