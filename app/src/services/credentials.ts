import { SECURE_KEYS } from '../config/storage';
import { TIMING } from '../config/timing';
import type { SecureStorage } from '../device/parts';
import { renewToken, revokeToken } from './api/accounts';
import type { Http } from './api/client';
import { isPassing } from './api/failure';
import type { ServerClock } from './serverClock';

interface SavedSignIn {
  userId: string;
  token: string;
  issuedAt: number;
}

/** This phone's token, from sign-in until the server has revoked it. */
export class Credentials {
  private signIn: SavedSignIn | null = null;
  private toRevoke = new Set<string>();

  constructor(
    private readonly storage: SecureStorage,
    private readonly clock: ServerClock,
  ) {}

  readonly token = () => this.signIn?.token;

  /** The id of the user who was signed in when the app last ran, if any. */
  async restore() {
    this.signIn = await this.read<SavedSignIn>(SECURE_KEYS.signIn);
    this.toRevoke = new Set(
      await this.read<string[]>(SECURE_KEYS.tokensToRevoke),
    );
    return this.signIn?.userId;
  }

  async keep(userId: string, token: string) {
    this.signIn = { userId, token, issuedAt: this.clock.now() };
    await this.storage.write(SECURE_KEYS.signIn, JSON.stringify(this.signIn));
  }

  async forget() {
    this.signIn = null;
    await this.storage.remove(SECURE_KEYS.signIn);
  }

  /** Notes the token for `upkeep`, so that signing out offline still ends its pushes. */
  async retire() {
    if (this.signIn) this.toRevoke.add(this.signIn.token);
    await this.saveToRevoke();
  }

  /** Revokes retired tokens and renews the current one. What fails is left for the next call. */
  async upkeep(http: Http) {
    await Promise.allSettled([
      ...[...this.toRevoke].map(token => this.revoke(http, token)),
      this.renewIfDue(http),
    ]);
  }

  private async renewIfDue(http: Http) {
    const { signIn } = this;
    if (!signIn) return;
    if (this.clock.now() - signIn.issuedAt < TIMING.renewTokenAfterMs) return;
    const { token } = await renewToken(http);
    if (this.signIn === signIn) await this.keep(signIn.userId, token);
  }

  private async revoke(http: Http, token: string) {
    await revokeToken(http, token).catch((error: unknown) => {
      if (isPassing(error)) throw error;
    });
    this.toRevoke.delete(token);
    await this.saveToRevoke();
  }

  private saveToRevoke() {
    const tokens = JSON.stringify([...this.toRevoke]);
    return this.storage.write(SECURE_KEYS.tokensToRevoke, tokens);
  }

  /** A keychain that cannot be read means signing in again, not an app that never opens. */
  private read<T>(key: string): Promise<T | null> {
    return this.storage
      .read(key)
      .then(saved => (saved ? (JSON.parse(saved) as T) : null))
      .catch(() => null);
  }
}
