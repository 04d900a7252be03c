import { createHash, createHmac, randomBytes } from 'node:crypto';

/** For long random secrets, which need no slow hash. */
export const sha256 = (text: string) =>
  createHash('sha256').update(text).digest();

/** For values that could be guessed from a plain hash in a stolen database. */
export const keyedDigest = (key: string, text: string) =>
  createHmac('sha256', `digest:${key}`).update(text).digest();

/** A secret for a link in a mail. */
export const randomToken = () => randomBytes(32).toString('base64url');
