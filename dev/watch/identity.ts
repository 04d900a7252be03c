import { imeiCheckDigit, LIMITS } from '@mitaine/contract';
import { customAlphabet, nanoid } from 'nanoid';

/** What the factory gives a watch: the label on its back, and the secret inside. */
export interface WatchIdentity {
  imei: string;
  pairingCode: string;
  secret: string;
}

const serialNumber = customAlphabet('0123456789', 12);
const pairingCode = customAlphabet('ABCDEFGHJKMNPQRSTUVWXYZ23456789', 6);

export const imeiOf = (first14Digits: string) =>
  first14Digits + imeiCheckDigit(first14Digits);

export const newIdentity = (): WatchIdentity => ({
  imei: imeiOf(`35${serialNumber()}`),
  pairingCode: pairingCode(),
  secret: nanoid(LIMITS.watchSecretMinLength),
});

/** The header with which a watch signs its HTTP requests. */
export const authorizationOf = ({ imei, secret }: WatchIdentity) =>
  `Basic ${btoa(`${imei}:${secret}`)}`;
