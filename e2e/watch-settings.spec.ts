import { LIMITS, WEEK } from '@mitaine/contract';
import {
  expect,
  fill,
  openTab,
  press,
  shown,
  test,
  zoneAtNoon,
} from './harness';

const addTo = ({ admin, path, child }, list, item) =>
  admin.api('POST', `${path}/watches/${child.id}/${list}`, item);

async function openSetting(phone, tile) {
  await openTab(phone, 'Watch');
  await press(phone, new RegExp(`^${tile}`));
}

test('an edit made out of coverage is pending, then on the watch as soon as it returns', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily();
  const { phone, cardOf } = await stage.openDemoPage({ as: admin });
  const coverage = cardOf(watch).getByRole('switch', { name: 'LTE coverage' });
  await coverage.click();

  await press(phone, 'Add yourself as a contact');
  await fill(phone, {
    'Name on the watch': 'Maman',
    'Phone number': '514 555 0142',
  });
  await press(phone, 'Save');
  await expect(phone.getByText('Finish setting up')).toHaveCount(0);
  await openSetting(phone, 'Contacts');
  await expect(shown(phone, 'Sending to the watch')).toBeVisible();
  await press(cardOf(watch), 'Contacts');
  await expect(shown(cardOf(watch), 'No contacts yet')).toBeVisible();

  await coverage.click();

  await expect(shown(phone, /^On the watch$/)).toBeVisible();
  await expect(shown(cardOf(watch), 'Maman')).toBeVisible();
  await expect(
    shown(cardOf(watch), '(514) 555-0142 · emergency'),
  ).toBeVisible();
});

test('acceptance check 7: with 20 contacts, Add is disabled and says why, until one is deleted', async ({
  stage,
}) => {
  const family = await stage.newFamily();
  for (let n = 1; n <= LIMITS.contactsPerWatch; n++) {
    await addTo(family, 'contacts', {
      name: `Friend ${n}`,
      phone: `514555${1000 + n}`,
      relation: 'friend',
    });
  }
  const phone = await stage.openPhone({ as: family.admin });
  await openSetting(phone, 'Contacts');
  const add = phone.getByRole('button', { name: 'Add a contact' });
  await expect(add).toBeDisabled();
  await expect(
    shown(phone, 'The watch holds at most 20 contacts.'),
  ).toBeInViewport();

  await press(phone, /^Friend 20/);
  await press(phone, 'Delete');
  await press(phone.locator('dialog'), 'Delete');
  await expect(add).toBeEnabled();
  await expect(phone.getByText('Friend 20')).toHaveCount(0);
});

test('acceptance check 9: a schedule that ends before it starts shows an error, and saves once corrected', async ({
  stage,
}) => {
  const { admin } = await stage.newFamily();
  const phone = await stage.openPhone({ as: admin });
  await openSetting(phone, 'Class mode');
  await press(phone, 'Add a schedule');
  await fill(phone, { Start: '09:00', End: '08:00' });
  await press(phone, 'Save');
  await expect(
    shown(phone, 'The end must be later than the start.'),
  ).toBeVisible();

  await fill(phone, { End: '15:00' });
  await press(phone, 'Save');
  await expect(shown(phone, '09:00 – 15:00')).toBeVisible();
  await expect(shown(phone, /^On the watch$/)).toBeVisible();
});

test('class mode quiets the watch, except on a day off and after an SOS', async ({
  stage,
}) => {
  const family = await stage.newFamily({ child: { timeZone: zoneAtNoon() } });
  await addTo(family, 'class-schedules', {
    weekdays: WEEK,
    start: '08:00',
    end: '15:30',
  });
  const { phone, cardOf } = await stage.openDemoPage({ as: family.admin });
  const face = cardOf(family.watch);
  await expect(shown(phone, 'In class until 15:30')).toBeVisible();
  await expect(shown(face, 'In class until 15:30')).toBeVisible();

  async function switchDayOff() {
    await openSetting(phone, 'Class mode');
    await phone.getByRole('switch', { name: 'No school today' }).click();
    await press(phone, 'Back');
  }
  await switchDayOff();
  await expect(shown(face, 'In class')).toBeHidden();
  await press(phone, 'Ring the watch');
  await expect(shown(phone, 'The watch is ringing')).toBeVisible();
  await press(face.getByRole('alert'), 'Stop');

  await switchDayOff();
  await expect(shown(phone, 'Not during class')).toBeVisible();
  await expect(shown(face, 'In class')).toBeVisible();
  family.watch.act({ feature: 'sos', type: 'press' });
  await expect(shown(phone, 'Lifted by an SOS until')).toBeVisible();
  expect(family.watch.features.classMode.inClass).toBe(false);
});
