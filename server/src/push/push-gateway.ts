import type {
  PhonePlatform,
  PushData,
  PushText,
  PushTone,
} from '@mitaine/contract';

export type PushPriority = 'high' | 'normal';
export type PushOutcome = 'sent' | 'dead_token';

export interface Phone {
  token: string;
  platform: PhonePlatform;
  ringsWhenSilenced: boolean;
}

export interface PushContent extends PushText {
  /** The same on every try. */
  id: string;
  data: PushData;
  tone: PushTone;
  collapseKey?: string;
  /** In milliseconds since 1970. */
  expiresAt: number;
}

export interface PushPayload extends PushContent {
  phone: Phone;
}

/** The server's end of the gateway. `register` and `onMessage` are the app's end. */
export abstract class PushGateway {
  /** Sends to one of the user's phones. Rejects if that is worth trying again. */
  abstract send(
    userId: string,
    payload: PushPayload,
    priority: PushPriority,
  ): Promise<PushOutcome>;
}
