import { hash, verify } from '@node-rs/argon2';

/** argon2id, at the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(password);

/** With no hash it takes as long as with one, so timing tells nobody who has an account. */
export function matchesPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  return passwordHash
    ? verify(passwordHash, password)
    : hash(password).then(() => false);
}
