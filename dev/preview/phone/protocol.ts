/** What the world outside can do to a phone. The page and the browser tests both go through this. */
export interface PhoneSignals {
  /** A QR code is held up to the camera. */
  scan: string;
  /** A link is opened on the phone. */
  link: string;
  /** A push arrives, or is tapped. */
  push: { data: unknown; tapped: boolean };
}

/** The name of the BroadcastChannel that carries a signal. */
export const channelOf = (signal: keyof PhoneSignals) => `phone.${signal}`;

/** What a phone's owner sets outside the app. */
export const DEFAULT_SETTINGS = {
  cameraAllowed: true,
  microphoneAllowed: true,
  tilesLoad: true,
  notificationsAllowed: true,
  sosOverridesSilence: true,
  largeText: false,
};
export type PhoneSettings = typeof DEFAULT_SETTINGS;

export const SETTINGS_KEY = 'phone.settings';
export const PUSH_TOKEN_KEY = 'phone.push-token';

export const secureKeyOf = (key: string) => `phone.secure.${key}`;

/** The phone with a status bar and a home bar, as it shows in the page's frame. */
export const FRAMED_PHONE_PATH = '/phone/framed';
