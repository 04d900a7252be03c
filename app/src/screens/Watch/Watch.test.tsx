import { aWatch } from '@mitaine/dev/canned/records';
import { expectText, press, setUpPhone } from '../../../test/phone';

test('shows the state of the watch picked in the header', async () => {
  const { world, launch } = await setUpPhone();
  world.list(`/families/${world.familyId}/watches`).push(
    aWatch(world.familyId, {
      childName: 'Noah',
      online: false,
      battery: 9,
      lastSeenAt: new Date().toISOString(),
    }),
  );
  launch();
  await press('Watch', 'tab');
  await expectText('Léa’s watch');
  await expectText('Online · 72%');

  await press('Léa');
  await press('Noah', 'radio');
  await expectText('Noah’s watch');
  await expectText(/^Offline · 9% · last signal .*\d\d:\d\d$/);
});
