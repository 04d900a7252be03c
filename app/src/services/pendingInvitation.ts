import { SECURE_KEYS } from '../config/storage';
import type { SecureStorage } from '../device/parts';

/**
 * An invitation that was opened and not answered. It outlives the app, which a
 * newcomer may leave to sign up. If the keychain fails, the link still works.
 */
export class PendingInvitation {
  /** The token that was waiting when the app started. */
  restored: string | null = null;

  constructor(private readonly storage: SecureStorage) {}

  async restore() {
    this.restored = await this.storage
      .read(SECURE_KEYS.invitation)
      .catch(() => null);
  }

  keep(token: string) {
    this.storage.write(SECURE_KEYS.invitation, token).catch(() => undefined);
  }

  readonly forget = () =>
    void this.storage.remove(SECURE_KEYS.invitation).catch(() => undefined);
}
