export const history = `
  -- A stop's place is worked out from its fixes, so it goes when they do.
  create table stops (
    watch_id uuid not null references watches on delete cascade,
    arrived_at timestamptz not null,
    left_at timestamptz,
    primary key (watch_id, arrived_at)
  );

  create table purges (night timestamptz primary key);
`;
