export const assurance = `
  -- Set on views alone, so that each person has one an hour, whichever server they reach.
  alter table activity add viewed_hour integer;
  create unique index on activity (family_id, user_id, viewed_hour);

  create table follows (
    watch_id uuid primary key references watches on delete cascade,
    started_at timestamptz not null,
    asked_at timestamptz not null,
    until timestamptz not null
  );

  -- A family's latest practice: one row for each person that it went to.
  create table sos_practices (
    id uuid not null,
    family_id uuid not null,
    user_id uuid not null,
    started_by uuid references users on delete set null,
    started_at timestamptz not null,
    ends_at timestamptz not null,
    confirmed_at timestamptz,
    primary key (family_id, user_id),
    foreign key (family_id, user_id) references memberships on delete cascade
  );
  create index on sos_practices (started_by);
`;
