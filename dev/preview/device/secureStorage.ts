import type { SecureStorage } from '@mitaine/app/src/device/parts';
import { secureKeyOf } from '../phone/protocol';

export const secureStorage: SecureStorage = {
  read: async key => localStorage.getItem(secureKeyOf(key)),
  write: async (key, value) => localStorage.setItem(secureKeyOf(key), value),
  remove: async key => localStorage.removeItem(secureKeyOf(key)),
};
