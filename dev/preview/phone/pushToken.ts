import { PUSH_TOKEN_KEY } from './protocol';

/** This phone's token, made on first use. The page reads it too, to fill the tray. */
export function phoneToken(): string {
  const token =
    localStorage.getItem(PUSH_TOKEN_KEY) ??
    crypto.getRandomValues(new Uint32Array(4)).join('-');
  localStorage.setItem(PUSH_TOKEN_KEY, token);
  return token;
}
