import { mkdir, writeFile } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import type { Page } from '@playwright/test';

const FOLDER = new URL('../../screenshots/', import.meta.url);
const STILL_FOR_MS = 400;
const MOST_TRIES = 10;

/** Saves `screenshots/NAME.png`, once the screen has stopped changing. */
export async function screenshot(page: Page, name: string) {
  await page
    .locator('[data-map-drawn="false"]')
    .first()
    .waitFor({ state: 'hidden' });
  let picture = await page.screenshot();
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const before = picture;
    await pause(STILL_FOR_MS);
    picture = await page.screenshot();
    if (picture.equals(before)) break;
  }
  await mkdir(FOLDER, { recursive: true });
  await writeFile(new URL(`${name}.png`, FOLDER), picture);
}
