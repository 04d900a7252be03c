import { expect, test } from './harness';
import * as scenes from './screens/scenes';
import { Visit } from './screens/visit';

test.use({ seed: true });

test('no screen has a serious fault of access, a small target or a broken word', async ({
  stage,
}) => {
  test.slow();
  const visit = new Visit(stage, {
    language: 'fr',
    width: 320,
    largeText: false,
  });
  for (const [title, scene] of Object.entries(scenes)) {
    await test.step(title, () => visit.play(scene));
  }
  expect(visit.faults).toEqual([]);
});
