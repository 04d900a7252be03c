import type { SignedIn } from '@mitaine/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_KEYS } from '../config/storage';
import type { Device } from '../device/device';
import type { Files } from '../device/parts';
import { bearer, createClient, type Http } from './api/client';
import { Failure } from './api/failure';
import { keys } from './cache/keys';
import { Connection } from './connection';
import { Credentials } from './credentials';
import { restoreLanguage } from './language';
import { waitingFiles } from './outbox/savedQueue';
import { PendingInvitation } from './pendingInvitation';
import { followPhoneState, onWake } from './phoneState';
import { ServerClock } from './serverClock';
import { openSession, type Session, type SessionParts } from './session';
import { Store } from './store';

async function eraseRows(goes: (key: string) => boolean) {
  const rows = await AsyncStorage.getAllKeys();
  await Promise.allSettled(
    rows.filter(goes).map(key => AsyncStorage.removeItem(key)),
  );
}

/** What runs for as long as the app does, and opens a session for each sign-in. */
export class Services implements SessionParts {
  /** Null when nobody is signed in, and undefined until that is known. */
  readonly session = new Store<Session | null | undefined>(undefined);
  readonly clock = new ServerClock();
  readonly connection = new Connection();
  /** Whether the server, rather than the user, ended the last sign-in. */
  readonly wasSignedOut = new Store(false);
  readonly wasDeleted = new Store(false);
  readonly http: Http;
  readonly files: Files;
  readonly invitation: PendingInvitation;
  private readonly credentials: Credentials;

  constructor(
    private readonly device: Device,
    readonly serverUrl: string,
  ) {
    this.files = device.files;
    this.invitation = new PendingInvitation(device.secureStorage);
    this.credentials = new Credentials(device.secureStorage, this.clock);
    this.http = createClient({
      serverUrl,
      clock: this.clock,
      connection: this.connection,
      token: this.token,
      onTokenRefused: () => {
        this.wasSignedOut.set(true);
        void this.endSession();
      },
    });
  }

  readonly token = () => this.credentials.token();

  /** Picks up where the app left off. Returns how to stop. */
  start() {
    const stopping = new AbortController();
    const stops = [followPhoneState(this.connection), onWake(this.upkeep)];
    this.resume(stopping.signal).catch(() => this.session.set(null));
    return () => {
      stopping.abort();
      stops.forEach(stop => stop());
      this.session.get()?.close();
      this.session.set(undefined);
    };
  }

  async beginSession({ token, user }: SignedIn) {
    // Two forms can be answered in turn, and the first user's outbox must not get the second's token.
    if (this.session.get()) await this.signOut();
    await this.credentials.keep(user.id, token);
    const session = await openSession(user.id, this);
    session.cache.client.setQueryData(keys.me, user);
    this.wasSignedOut.set(false);
    this.wasDeleted.set(false);
    this.session.get()?.close();
    this.session.set(session);
  }

  /** Works offline too: the server is told as soon as it can be. */
  readonly signOut = async () => {
    await Promise.allSettled([this.credentials.retire(), this.endSession()]);
    this.upkeep();
  };

  /** Once the server has deleted the account: its outbox and preferences go too. */
  async forgetAccount({ userId }: Session) {
    // A 401 may have come before the deletion's own answer.
    this.wasSignedOut.set(false);
    this.wasDeleted.set(true);
    await this.endSession();
    await eraseRows(key => key.includes(userId));
    await this.discardStrayFiles();
  }

  /** A local address for a file that the server gives only to a bearer. */
  async download(path: string) {
    const token = this.token();
    if (!token) throw new Failure('unauthorized');
    return this.files.download(this.http.getUri({ url: path }), bearer(token));
  }

  private readonly upkeep = () => void this.credentials.upkeep(this.http);

  private async resume(stopped: AbortSignal) {
    const [userId] = await Promise.all([
      this.credentials.restore(),
      this.clock.restore(),
      this.invitation.restore(),
      restoreLanguage(),
      // An export holds positions, which must not linger on the phone.
      this.files.clearShared().catch(() => undefined),
      this.discardStrayFiles(),
    ]);
    if (!userId) await this.eraseStrayCaches();
    const session = userId ? await openSession(userId, this) : null;
    if (stopped.aborted) return session?.close();
    this.session.set(session);
    this.upkeep();
  }

  /** Leaves nothing of the user's on the phone but their outbox. */
  private async endSession() {
    const session = this.session.get();
    session?.close();
    this.session.set(null);
    await Promise.allSettled([
      this.credentials.forget(),
      session?.cache.eraseDisk(),
      this.device.push.clearShown(),
      this.discardStrayFiles(),
    ]);
  }

  /** A sign-out that was cut short, or a lost keychain, leaves a cache that nobody would open again. */
  private eraseStrayCaches() {
    return Promise.allSettled([
      eraseRows(key => key.startsWith(STORAGE_KEYS.anyCachePrefix)),
      this.files.clearDownloads(),
    ]);
  }

  /** Only between sessions: during one, a screen may hold a photo that is in no outbox yet. */
  private discardStrayFiles() {
    return waitingFiles()
      .then(this.files.discardAllBut)
      .catch(() => undefined);
  }
}
