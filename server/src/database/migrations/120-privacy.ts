export const privacy = `
  -- The ids in each server's DATA_KEYS, in order, which key rotation checks.
  alter table servers add key_ids text[] not null default '{}';
`;
