import { defineConfig } from '@playwright/test';
import base from '../playwright.config';

const SIZES = {
  '390': { width: 390, largeText: false },
  '320': { width: 320, largeText: false },
  large: { width: 320, largeText: true },
};

export default defineConfig({
  ...base,
  testMatch: 'screenshots.ts',
  globalSetup: '../harness/build-once.ts',
  timeout: 10 * 60_000,
  projects: ['fr', 'en'].flatMap(language =>
    Object.entries(SIZES).map(([name, size]) => ({
      name: `${language}-${name}`,
      metadata: { language, ...size },
    })),
  ),
});
