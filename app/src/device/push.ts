import type { PhonePlatform, PushTone } from '@mitaine/contract';

/** What the phone's owner lets the app's notifications do. */
export interface PushAccess {
  /** Whether an SOS would be shown. */
  allowed: boolean;
  /** Whether `ask` would still show the system's question. */
  canAsk: boolean;
  /** Whether an SOS sounds through silence and Do Not Disturb: `never` if no setting can make it. */
  whenSilenced: 'rings' | 'off' | 'never';
}

export interface PushMessage {
  data: unknown;
  /** False for one that only arrived while the app was in front. */
  tapped: boolean;
}

/** The phone's end of the gateway. `send` is the server's end. */
export interface PushGateway {
  /** Creates or renames Android's channels, which must exist before `ask`. */
  nameChannels: (nameOf: (tone: PushTone) => string) => Promise<void>;
  access: () => Promise<PushAccess>;
  ask: () => Promise<void>;
  openSettings: () => Promise<void>;
  /** This phone's native token. It needs no permission. */
  register: () => Promise<{ token: string; platform: PhonePlatform }>;
  /** Takes the app's notifications off the lock screen and the tray. */
  clearShown: () => Promise<void>;
  /** Tells each token that the phone is given, those from `register` included. */
  onToken: (listener: (token: string) => void) => () => void;
  /** Starts with the tap that came while nobody listened, such as the one that opened the app. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
}
