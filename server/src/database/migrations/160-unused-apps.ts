export const unusedApps = `
  alter table push_tokens add reminded boolean not null default false;
`;
