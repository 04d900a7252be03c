import { scratchDatabase } from '@mitaine/dev/database';
import type { Demo, DemoOptions } from '@mitaine/dev/demo/start';

/** Runs the demo on a free port and a database of its own, for as long as `work` lasts. */
export async function withScratchDemo(
  options: Pick<DemoOptions, 'seed' | 'previewFolder' | 'turnUrl'>,
  work: (demo: Demo) => Promise<void>,
) {
  // Not at the top, where Playwright would spend seconds loading the server just to list the tests.
  const { startDemo } = await import('@mitaine/dev/demo/start');
  const database = await scratchDatabase('e2e');
  try {
    const demo = await startDemo({
      ...options,
      port: 0,
      databaseUrl: database.url,
    });
    await work(demo).finally(() => demo.close());
  } finally {
    await database.drop();
  }
}
