import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Settings } from '../config/settings';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts what is stored. A sealed value is `KEY_ID:`, the nonce, the ciphertext and the tag. */
export class Sealer {
  constructor(private readonly keys: Settings['DATA_KEYS']) {}

  seal(plain: Buffer | string): Buffer {
    const [key] = this.keys;
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, key.bytes, nonce);
    return Buffer.concat([
      Buffer.from(`${key.id}:`),
      nonce,
      cipher.update(plain),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  open(sealed: Buffer): Buffer {
    const colon = sealed.indexOf(':');
    const keyId = sealed.toString('utf8', 0, colon);
    const key = this.keys.find(({ id }) => id === keyId);
    if (!key) throw new Error(`DATA_KEYS lacks the key ${keyId}`);

    const body = sealed.subarray(colon + 1);
    const nonce = body.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(CIPHER, key.bytes, nonce);
    decipher.setAuthTag(body.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(body.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]);
  }
}
