import { distanceM } from '@mitaine/contract';
import { json } from 'node:stream/consumers';
import { PLACES } from '../dev/plateau/places';
import {
  createAccount,
  expect,
  fill,
  goOffline,
  goOnline,
  markerPoint,
  newcomer,
  openTab,
  press,
  pushesOn,
  pushOfType,
  shown,
  stay,
  storedOn,
  test,
  write,
  zoneAtNoon,
} from './harness';

test('one family’s week, from signing up to deleting the account', async ({
  stage,
}) => {
  test.slow();
  const alex = newcomer();
  const dominique = newcomer({ displayName: 'Dominique' });
  const watch = await stage.newWatch({ reports: true });
  const wakeReceiver = watch.features.tracking.beginReplay();
  const { page, phone, tray, mailbox, cardOf } = await stage.openDemoPage({
    timeZone: zoneAtNoon(),
  });
  const card = cardOf(watch);
  const face = card.getByRole('group', { name: 'Watch face' });
  let otherPhone;

  await test.step('sign up and pair', async () => {
    await createAccount(phone, alex);
    await expect(phone.getByTestId('viewfinder')).toBeVisible();
    await press(card, 'Show the QR code to the phone');
    await fill(phone, {
      'Child’s first name': 'Léa',
      'Birth year': String(new Date().getFullYear() - 8),
    });
    await press(phone, 'Continue');
    await phone.getByRole('checkbox').click();
    await press(phone, 'Pair the watch');
    await expect(shown(phone, 'Waiting for first position')).toBeVisible();
    await watch.link.untilPaired();
    await stay(watch, PLACES.home, 10, 0);
  });

  await test.step('draw a zone', async () => {
    await expect(shown(phone, /^Position from/)).toBeVisible();
    await press(phone, 'Add a safe zone');
    await fill(phone, { Name: 'Home' });
    await press(phone, 'Save');
    await expect(shown(phone, 'Léa · Home')).toBeVisible();
  });

  await test.step('invite', async () => {
    await press(phone, 'Invite someone');
    await fill(phone, { Email: dominique.email });
    await phone.getByRole('radio', { name: /^Parent/ }).click();
    await press(phone, 'Send the invitation');

    const mail = mailbox
      .getByRole('listitem')
      .filter({ hasText: dominique.email });
    await mail.getByText('Alex invites you').first().click();
    const link = await mail.getByRole('link').getAttribute('href');
    otherPhone = await stage.openPhone({ link });
    await createAccount(otherPhone, dominique);
    await press(otherPhone, 'Accept the invitation');
    await expect(shown(otherPhone, 'Léa · Home')).toBeVisible();
    await expect(shown(phone, /^Dominique$/)).toBeVisible();
    await press(phone, 'Back');
  });

  await test.step('allow calls', async () => {
    await press(phone, 'Add yourself as a contact');
    await fill(phone, { 'Phone number': '514 555 0142' });
    await press(phone, 'Save');
    await expect(shown(phone, 'Finish setting up')).toBeHidden();
  });

  await test.step('a school day', async () => {
    wakeReceiver();
    await press(card, 'École');
    await pushOfType(stage.demo, page, 'zone_exit');
    await tray.getByRole('button', { name: /Home/ }).first().click();
    await press(phone, /^Léa left Home/);
    expect(distanceM(PLACES.home, await markerPoint(phone))).toBeGreaterThan(
      150,
    );
    await openTab(phone, 'History');
    await expect(shown(phone, /^\d stops? · [\d.]+\sk?m$/)).toBeVisible();
  });

  await test.step('a chat', async () => {
    await openTab(phone, 'Chats');
    await press(phone, /^Léa /);
    await write(phone, 'Have a good day');
    await press(face, 'Messages');
    await expect(face.getByRole('log')).toContainText('Have a good day');
    await fill(face, { 'Text to send': 'You too!' });
    await page.keyboard.press('Enter');
    await expect(shown(phone, 'You too!')).toBeVisible();
  });

  await test.step('a call', async () => {
    await press(phone, 'Voice call');
    await press(face, 'Answer');
    await expect(shown(phone, /^0:\d\d$/)).toBeVisible();
    await press(phone, 'Hang up');
  });

  await test.step('an SOS', async () => {
    await press(card, 'Press SOS');
    await press(phone, /SOS from Léa/);
    await expect(shown(phone, '2 people alerted')).toBeVisible();
    await press(otherPhone, /SOS from Léa/);
    await press(otherPhone, 'Acknowledge');
    await expect(shown(phone, 'Acknowledged by Dominique')).toBeVisible();
    await expect(shown(card, 'Dominique got your SOS')).toBeVisible();
    await press(phone, 'Back');
  });

  await test.step('an outage', async () => {
    const coverage = card.getByRole('switch', { name: 'LTE coverage' });
    await coverage.click();
    await write(phone, 'Dominique is coming');
    await expect(shown(phone, 'will arrive once it is back')).toBeVisible();
    await coverage.click();
    await expect(shown(phone, /· Delivered$/)).toHaveCount(2);

    await press(otherPhone, 'Back');
    await goOffline(otherPhone);
    await openTab(otherPhone, 'Chats');
    await press(otherPhone, /^Family /);
    await write(otherPhone, 'Léa is with me');
    await expect(shown(otherPhone, 'Queued')).toBeVisible();
    await goOnline(otherPhone);
    await press(phone, 'Back');
    await expect(shown(phone, /Léa is with me/)).toBeVisible();
  });

  await test.step('the walk brought each parent one push', async () => {
    for (const owner of [page, otherPhone]) {
      const types = (await pushesOn(stage.demo, owner)).map(
        ({ data }) => data.type,
      );
      expect(types.filter(type => type.startsWith('zone'))).toEqual([
        'zone_exit',
      ]);
    }
  });

  await test.step('export', async () => {
    await openTab(phone, 'Settings');
    await press(phone, 'Delete my account');
    await expect(
      shown(phone, 'Léa’s watch will be unpaired and wiped'),
    ).toBeVisible();
    await press(phone, 'Export my data first');
    await press(phone, 'Create the file');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      press(phone, 'Save'),
    ]);
    expect(download.suggestedFilename()).toMatch(/^mitaine-.{10}\.json$/);
    const exported = await json(await download.createReadStream());
    expect(exported).toMatchObject({
      user: { email: alex.email },
      families: [{ watches: [{ childName: 'Léa' }] }],
    });
    expect(exported.families[0].watches[0].positions.length).toBeGreaterThan(2);
    expect(JSON.stringify(exported)).toContain('Have a good day');
    await press(phone, 'Back');
  });

  await test.step('delete', async () => {
    await fill(phone, { 'Your password, to confirm': alex.password });
    await press(phone, 'Delete my account');
    await press(phone, 'Delete');

    await expect(
      shown(phone, 'Your account and your data were deleted.'),
    ).toBeVisible();
    await expect(
      card.getByRole('button', { name: 'Pair', exact: true }),
    ).toBeVisible();
    await expect(shown(otherPhone, /no longer in Alex’s family/)).toBeVisible();
    for (const owner of [page, otherPhone]) {
      await expect.poll(() => storedOn(owner)).not.toMatch(/Léa|"lat/);
    }
  });
});
