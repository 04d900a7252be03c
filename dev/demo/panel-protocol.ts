import type { PushData, PushText, PushTone } from '@mitaine/contract';
import type { WatchAction, WatchView } from '../watch/slices';

export type { WatchAction, WatchView };

/** Where the control WebSocket listens, on the page's own origin. Each message is one JSON object. */
export type PanelPath = '/demo/panel';

export interface PanelWatch extends WatchView {
  /** What is printed on its back. */
  imei: string;
  pairingCode: string;
  /** The demo child who wears it, or null for the spare. */
  wearer: string | null;
}

export interface PanelMail {
  id: string;
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface PanelPush extends PushText {
  id: string;
  /** The phone that it went to. */
  token: string;
  tone: PushTone;
  data: PushData;
  sentAt: string;
}

export interface PanelLogin {
  displayName: string;
  /** What this person can do, in a few words. */
  description: string;
  email: string;
  password: string;
}

export interface PanelState {
  watches: PanelWatch[];
  /** Newest first. */
  mails: PanelMail[];
  /** The latest, newest first. */
  pushes: PanelPush[];
  logins: PanelLogin[];
}

/** From the demo: the whole state on connecting and after each change, and why an action was refused. */
export type PanelMessage =
  { type: 'state'; state: PanelState } | { type: 'refused'; reason: string };

/** Spares a wait. */
export type Skip =
  { skipTo: 'sosRepeat' } | { skipTo: 'arrivals' | 'silence'; imei: string };

/** From the page: `{imei, action: {feature: 'battery', type: 'set', percent: 14}}`. */
export type PanelRequest = { imei: string; action: WatchAction } | Skip;
