import { anAlert } from '@mitaine/dev/canned/records';
import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { expectText, press, setUpPhone } from '../../../test/phone';

test('the bell counts what is unread, until the feed has shown it by day', async () => {
  const { world, launch } = await setUpPhone();
  const occurredAt = subDays(Date.now(), 1).toISOString();
  world
    .list(`/families/${world.familyId}/alerts`)
    .push(
      anAlert(world.watch, { type: 'zone_exit', zoneName: 'School' }),
      anAlert(world.watch, { type: 'low_battery', battery: 0, occurredAt }),
    );
  launch();

  await press('Alerts, 2 unread');
  await expectText('Today');
  await expectText('Léa left School');
  await expectText('Yesterday');
  await expectText('Léa’s battery is at 0%');

  await press(/Léa left School/);
  expect(
    await screen.findByRole('button', { name: 'Alerts' }),
  ).toBeOnTheScreen();
});
