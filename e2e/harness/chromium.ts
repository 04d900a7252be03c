import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const found = NAMES.flatMap(name =>
    folders.map(folder => join(folder, name)),
  ).find(existsSync);
  if (!found) {
    throw new Error(`Browser tests need one of ${NAMES.join(', ')} on PATH.`);
  }
  return found;
}

const FEATURES_OFF = [
  // For each phone, Chromium would load the pages of an address bar, at a second of CPU.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, of which these keep a run steady and off the network.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const CHROMIUM: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    `--disable-features=${FEATURES_OFF.join()}`,
    '--disable-background-networking',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost, EXCLUDE *.localhost',
    '--no-proxy-server',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
  ],
};
