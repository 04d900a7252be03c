import { queryOnce } from '@mitaine/dev/database';
import type { Demo } from '@mitaine/dev/demo/start';
import { test as base, expect } from '@playwright/test';
import { withScratchDemo } from './scratch-demo';
import { Stage } from './stage';

export const test = base.extend<
  { stage: Stage },
  { seed: boolean; demo: Demo }
>({
  /** `test.use({ seed: true })` adds the demo family, at the cost of another worker. */
  seed: [false, { scope: 'worker', option: true }],

  demo: [
    ({ seed }, provide) =>
      withScratchDemo(
        { seed, previewFolder: process.env.PREVIEW_FOLDER },
        provide,
      ),
    { scope: 'worker' },
  ],

  async stage({ demo, browser }, provide) {
    // Every test signs up from one address, and a whole run comes close to its hourly limit.
    await queryOnce(demo.databaseUrl, 'delete from rate_limits');
    const stage = new Stage(demo, browser);
    await provide(stage);
    await stage.close();
    expect(stage.crashes).toEqual([]);
  },
});
