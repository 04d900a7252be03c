import { anAlert } from '@mitaine/dev/canned/records';
import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { expectNoText, expectText, press, setUpPhone } from '../../test/phone';

async function phoneInLargeText() {
  const phone = await setUpPhone();
  phone.device.text.useScale = () => 3;
  return phone;
}

const growthOf = text => screen.getByText(text).props.maxFontSizeMultiplier;

test('a footer and a banner grow to 200%, and a long title scrolls with its page', async () => {
  const { launch, setOnline } = await phoneInLargeText();
  launch();
  await press('Watch', 'tab');
  await press(/Family members/);
  await expectText('Camille (you)');
  await setOnline(false);
  await expectText('No connection');

  expect(['Invite someone', 'No connection'].map(growthOf)).toEqual([2, 2]);
  const page = screen
    .UNSAFE_getAllByType(ScrollView)
    .find(one => within(one).queryByText('Camille (you)'));
  expect(
    within(page).getByRole('heading', { name: 'Family members' }),
  ).toBeOnTheScreen();
});

test('a banner’s Close stays outside the text that scrolls', async () => {
  const { launch, server, world } = await phoneInLargeText();
  launch();
  await expectText('Online');
  const { familyId } = world;
  world.list(`/families/${familyId}/watches`).pop();
  await server.play(['family.changed', { familyId, subject: 'watches' }]);
  await expectText(/was unpaired/);

  const scrolled = screen
    .UNSAFE_getAllByType(ScrollView)
    .find(one => within(one).queryByText(/was unpaired/));
  expect(within(scrolled).queryByText('Close')).toBeNull();
  await press('Close');
  await expectNoText(/was unpaired/);
});

test('an SOS grows to 200%, with Acknowledge before the place', async () => {
  const { launch, world } = await phoneInLargeText();
  world.list(`/families/${world.familyId}/alerts`).push(anAlert(world.watch));
  launch();
  await expectText('SOS from Léa');
  expect(growthOf('SOS from Léa')).toBe(2);
  await press(/SOS from Léa.*No answer yet/);
  await expectText('Acknowledge');

  const texts = screen.getAllByText(/^(Acknowledge|SOS position)/);
  expect(texts[0]).toHaveTextContent('Acknowledge');
  expect(texts.map(text => text.props.maxFontSizeMultiplier)).toEqual([2, 2]);
});
