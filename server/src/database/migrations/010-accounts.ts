export const accounts = `
  -- Encrypted under DATA_KEYS. Key rotation finds its columns by this type.
  create domain sealed as bytea;

  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    email_confirmed boolean not null default false,
    confirmation_hash bytea unique,
    password_hash text not null,
    display_name text not null,
    language text not null,
    created_at timestamptz not null
  );

  create table sign_ins (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    created_at timestamptz not null,
    renewed_at timestamptz not null
  );
  create index on sign_ins (user_id);

  create table reset_codes (
    user_id uuid primary key references users on delete cascade,
    code_hash bytea not null,
    expires_at timestamptz not null
  );

  create table families (
    id uuid primary key default gen_random_uuid(),
    created_at timestamptz not null
  );

  create table memberships (
    family_id uuid not null references families on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null,
    relation text not null,
    can_see_location boolean not null,
    is_emergency_contact boolean not null,
    joined_at timestamptz not null,
    primary key (family_id, user_id)
  );
  create index on memberships (user_id);

  -- These two have the columns that their libraries expect.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );
  create unlogged table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz default now(),
    payload bytea
  );

  create table servers (
    id uuid primary key,
    seen_at timestamptz not null default now()
  );
`;
