import { aWatch } from '@mitaine/dev/canned/records';
import { fireEvent, screen } from '@testing-library/react-native';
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

async function openClassMode() {
  const { launch } = await setUpPhone();
  launch();
  await press('Watch', 'tab');
  await press(/^Class mode/);
}

test('class mode says what being off means', async () => {
  await openClassMode();
  await press(
    /During a schedule, only SOS and emergency contacts get through/,
    'switch',
  );
  await expectText('Off: the watch can ring in class.');
});

test('the days are named once seven targets no longer fit on a line', async () => {
  await openClassMode();
  await press('Add a schedule');
  const days = await screen.findByLabelText('Days');
  const giveRoom = width =>
    fireEvent(days, 'layout', { nativeEvent: { layout: { width } } });

  giveRoom(7 * 44);
  expect(days).toHaveTextContent('MTWTFSS');
  giveRoom(7 * 44 - 1);
  expect(days).toHaveTextContent('MonTueWedThuFriSaturdaySunday');
  await press('Sunday', 'checkbox');
  expect(screen.getByRole('checkbox', { name: 'Sunday' })).toBeChecked();
});
