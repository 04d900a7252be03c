import type { PushTone } from '@mitaine/contract';
import { STORAGE_KEYS } from '../config/storage';
import type { PushAccess, PushGateway } from '../device/push';
import type { Http } from './api/client';
import { registerPhone } from './api/push';
import { Backoff } from './backoff';
import { onWake } from './phoneState';
import { preferences } from './preferences';
import { Store } from './store';

interface Situation {
  channelName: (tone: PushTone) => string;
  /** Permission is asked once there is a child to be told about. */
  hasFamily: boolean;
}

/** Keeps the server told of this phone's token, and of what its owner allows. */
export class PushRegistration {
  /** Undefined until the phone has answered. */
  readonly access = new Store<PushAccess | undefined>(undefined);
  /** Whether Apple or Google gave no token when last asked. */
  readonly lacksToken = new Store(false);

  private readonly backoff = new Backoff(() => this.refresh());
  private situation?: Situation;
  private token?: string;
  private isReporting = false;
  private isOutdated = false;

  constructor(
    private readonly push: PushGateway,
    private readonly http: Http,
  ) {}

  /** Returns how to stop. */
  start(situation: Situation) {
    this.situation = situation;
    const stops = [
      // The owner may be back from the phone's settings.
      onWake(this.refresh),
      this.push.onToken(token => {
        if (this.token && token !== this.token) this.refresh();
      }),
    ];
    this.refresh();
    return () => {
      this.situation = undefined;
      this.backoff.cancel();
      stops.forEach(stop => stop());
    };
  }

  /** Asks again if the system still would, and otherwise opens its settings. */
  readonly repair = async () => {
    const access = this.access.get();
    if (access?.canAsk && !access.allowed) await this.push.ask();
    else await this.push.openSettings();
    this.refresh();
  };

  private readonly refresh = () => {
    this.readAccess()
      .then(() => this.report())
      .catch(() => this.situation && this.backoff.schedule());
  };

  private async readAccess() {
    if (!this.situation) return;
    const { channelName, hasFamily } = this.situation;
    await this.push.nameChannels(channelName);
    if (hasFamily && !(await preferences.read(STORAGE_KEYS.pushAsked))) {
      preferences.write(STORAGE_KEYS.pushAsked, 'yes');
      await this.push.ask();
    }
    this.access.set(await this.push.access());
  }

  /** One report at a time, so that an older one never lands last. */
  private async report() {
    this.isOutdated = true;
    if (this.isReporting) return;
    this.isReporting = true;
    try {
      while (this.isOutdated && this.situation) {
        this.isOutdated = false;
        await this.reportOnce();
      }
      this.backoff.reset();
    } finally {
      this.isReporting = false;
    }
  }

  private async reportOnce() {
    const phone = await this.push.register().catch((error: unknown) => {
      this.lacksToken.set(true);
      throw error;
    });
    this.lacksToken.set(false);
    this.token = phone.token;
    const access = this.access.get();
    if (!this.situation || !access) return;
    await registerPhone(this.http, {
      ...phone,
      allowed: access.allowed,
      ringsWhenSilenced: access.whenSilenced === 'rings',
    });
  }
}
