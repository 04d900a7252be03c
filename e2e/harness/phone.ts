import { randomUUID } from 'node:crypto';
import {
  pairingLink,
  type Language,
  type LatLng,
  type WatchLabelDto,
} from '@mitaine/contract';
import { TIME_ZONE } from '@mitaine/dev/demo/family';
import {
  channelOf,
  PUSH_TOKEN_KEY,
  secureKeyOf,
  SETTINGS_KEY,
  type PhoneSettings,
  type PhoneSignals,
} from '@mitaine/dev/preview/phone/protocol';
import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Account } from './accounts';
import type { Screen } from './gestures';

const HEIGHT_BY_WIDTH = { 320: 640, 390: 844 };
// Spelled out, since every later version of the app must still open this stored format.
const SIGN_IN_KEY = 'mitaine.sign-in.v1';

export interface PhoneOptions {
  /** Who is already signed in. */
  as?: Account;
  /** The phone's own language. Once signed in, the app follows the account's. */
  language?: Language;
  width?: keyof typeof HEIGHT_BY_WIDTH;
  timeZone?: string;
  settings?: Partial<PhoneSettings>;
  /** Runs before the app starts, as to hold back its requests. */
  prepare?: (phone: Page) => Promise<unknown>;
  /** The link that starts the app. */
  link?: string;
}

function storageOf({ as, settings = {} }: PhoneOptions) {
  const stored = {
    [SETTINGS_KEY]: settings,
    ...(as && {
      [secureKeyOf(SIGN_IN_KEY)]: {
        userId: as.user.id,
        token: as.token,
        issuedAt: Date.now(),
      },
    }),
  };
  return Object.entries(stored).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
}

/** A browser context is one phone: its screen, its language and its storage. */
export async function phoneContext(
  origin: string,
  options: PhoneOptions,
): Promise<BrowserContextOptions> {
  const { as, language = as?.user.language ?? 'en', width = 390 } = options;
  const token = randomUUID();
  // A phone that is already signed in is registered, before its app has started.
  await as?.api('PUT', '/me/push-tokens', { token, platform: 'android' });
  const localStorage = [
    ...storageOf(options),
    { name: PUSH_TOKEN_KEY, value: token },
  ];
  return {
    baseURL: origin,
    viewport: { width, height: HEIGHT_BY_WIDTH[width] },
    isMobile: true,
    locale: `${language}-CA`,
    timezoneId: options.timeZone ?? TIME_ZONE,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [{ origin, localStorage }],
    },
  };
}

export async function signal<Name extends keyof PhoneSignals>(
  phone: Page,
  name: Name,
  payload: PhoneSignals[Name],
) {
  await phone.evaluate(
    ({ channel, message }) =>
      new BroadcastChannel(channel).postMessage(message),
    { channel: channelOf(name), message: payload as unknown },
  );
}

export async function scan(phone: Page, label: WatchLabelDto) {
  await phone.getByTestId('viewfinder').waitFor();
  await signal(phone, 'scan', pairingLink(label));
}

/** Where a marker stands on the map. Without an id, the only one. */
export async function markerPoint(phone: Screen, id?: string): Promise<LatLng> {
  const marker = phone.locator(
    id ? `[data-marker="${id}"]` : '[data-marker]:not([data-marker^="zone:"])',
  );
  const at = await marker.filter({ visible: true }).getAttribute('data-at');
  const [lat = NaN, lng = NaN] = String(at).split(',').map(Number);
  return { lat, lng };
}

const INSTALLED_FILES = /^\/(phone|_expo|assets|maplibre)/;

/** Cuts the network. The app's own files still load, as an installed app's would. */
export async function goOffline(phone: Page) {
  await phone.context().route(
    url => INSTALLED_FILES.test(url.pathname),
    async route => route.fulfill({ response: await route.fetch() }),
  );
  await phone.context().setOffline(true);
}

export async function goOnline(phone: Page) {
  await phone.context().setOffline(false);
}

/** Closes the app and opens it again, with what it had stored. */
export async function relaunch(phone: Page): Promise<Page> {
  const { pathname } = new URL(phone.url());
  await phone.close();
  const reopened = await phone.context().newPage();
  await reopened.goto(pathname);
  return reopened;
}

/** All that the phone has saved, as one text. */
export const storedOn = (phone: Page) =>
  phone.evaluate<string>('JSON.stringify(localStorage)');
