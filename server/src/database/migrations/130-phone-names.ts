export const phoneNames = `
  alter table sign_ins add column phone_name text;
`;
