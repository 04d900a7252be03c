// Playwright's own compiler emits no decorator metadata, which the server needs, so SWC compiles everything.
import '@swc-node/register/esm-register';
import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './harness/chromium';

export default defineConfig({
  build: { external: ['**/*'] },
  testMatch: '*.spec.ts',
  // By far the longest test starts first, or it would end the run with one worker idle.
  projects: [
    { name: 'screens', testMatch: 'screens.spec.ts' },
    { name: 'flows', testIgnore: 'screens.spec.ts' },
  ],
  globalSetup: './harness/build-once.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: CHROMIUM, screenshot: 'only-on-failure' },
});
