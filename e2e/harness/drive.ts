import { chromium } from '@playwright/test';
import { CHROMIUM } from './chromium';
import { withScratchDemo } from './scratch-demo';
import { screenshot } from './screenshot';
import { Stage } from './stage';

/** Gives a script outside the test runner a stage, on a fresh build and a seeded demo. */
export function drive(
  script: (stage: Stage) => Promise<void>,
  { seed = true } = {},
) {
  return withScratchDemo({ seed }, async demo => {
    const browser = await chromium.launch(CHROMIUM);
    const stage = new Stage(demo, browser);
    try {
      await script(stage);
    } catch (error) {
      const lastOpened = browser.contexts().at(-1)?.pages().at(-1);
      if (lastOpened) await screenshot(lastOpened, 'failure');
      throw error;
    } finally {
      for (const crash of stage.crashes) process.emitWarning(crash);
      await stage.close();
      await browser.close();
    }
  });
}
