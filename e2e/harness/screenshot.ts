import { mkdir, writeFile } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import type { Page } from '@playwright/test';

const FOLDER = new URL('../../screenshots/', import.meta.url);
const STILL_FOR_MS = 150;
const MOST_TRIES = 5;

/** Saves `screenshots/NAME.png`, once the screen has stopped changing. */
export async function screenshot(page: Page, name: string) {
  await page
    .locator('[data-map-drawn="false"]')
    .first()
    .waitFor({ state: 'hidden' });
  const take = () => page.screenshot({ animations: 'disabled' });
  let picture = await take();
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const before = picture;
    await pause(STILL_FOR_MS);
    picture = await take();
    if (picture.equals(before)) break;
  }
  const file = new URL(`${name}.png`, FOLDER);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, picture);
}
