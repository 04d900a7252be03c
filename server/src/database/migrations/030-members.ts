export const members = `
  alter table memberships add access_until timestamptz;

  create table invites (
    id uuid primary key default gen_random_uuid(),
    family_id uuid not null references families on delete cascade,
    -- An open invitation goes with its sender; a used one, with the account that used it.
    invited_by uuid,
    accepted_by uuid references users on delete cascade,
    token_hash bytea not null unique,
    email text not null,
    language text not null,
    role text not null,
    relation text not null,
    can_see_location boolean not null,
    is_emergency_contact boolean not null,
    access_until timestamptz,
    expires_at timestamptz not null,
    accepted_at timestamptz,
    foreign key (family_id, invited_by) references memberships on delete cascade
  );
  create index on invites (family_id);
  create index on invites (accepted_by);

  create table activity (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    family_id uuid not null references families on delete cascade,
    user_id uuid references users on delete cascade,
    action text not null,
    member_id uuid references users on delete cascade,
    watch_id uuid references watches on delete cascade,
    details json not null,
    created_at timestamptz not null
  );
  create index on activity (family_id, seq);
  create index on activity (user_id);
  create index on activity (member_id);
  create index on activity (watch_id);
`;
