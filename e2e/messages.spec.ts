import { snapshot } from '@mitaine/dev/watch/sample-media';
import {
  expect,
  fill,
  goOffline,
  goOnline,
  openTab,
  press,
  pushOfType,
  relaunch,
  shown,
  tapPush,
  test,
  write,
} from './harness';

async function openThread(phone) {
  await openTab(phone, 'Chats');
  await press(phone, /^Léa /);
}

async function sendPhoto(page, phone = page) {
  await press(phone, 'Send a photo');
  const chooser = page.waitForEvent('filechooser');
  await press(phone, /^Choose from/);
  const file = { name: 'a.jpg', mimeType: 'image/jpeg' };
  await (await chooser).setFiles({ ...file, buffer: await snapshot() });
  await press(phone, 'Send');
}

test('a parent and the watch trade a text, a clip and a photo', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily();
  const { page, phone, cardOf } = await stage.openDemoPage({ as: admin });
  const face = cardOf(watch).getByRole('group', { name: 'Watch face' });
  await openThread(phone);

  await write(phone, 'Soupé <b>tôt</b> 🍝');
  await press(phone, 'Record a voice message');
  await expect(phone.getByRole('timer')).not.toHaveText(/^0:0[01]/);
  await press(phone, 'Send');
  await sendPhoto(page, phone);
  await expect(shown(phone, /· Delivered$/)).toHaveCount(3);

  await press(face, 'Messages');
  await expect(face.getByRole('log')).toContainText('Soupé <b>tôt</b> 🍝');
  await expect(face.getByAltText('Photo')).toHaveJSProperty(
    'naturalWidth',
    960,
  );
  await press(face, /^Play \d+ s$/);
  await expect
    .poll(() => face.locator('audio').evaluate(clip => clip.currentTime))
    .toBeGreaterThan(0);

  await fill(face, { 'Text to send': 'OK!' });
  await page.keyboard.press('Enter');
  await press(face, 'Send a clip');
  await press(face, 'Send a photo');

  await expect(shown(phone, 'OK!')).toBeVisible();
  await press(phone, 'Play the voice message, 0:08');
  await expect(
    phone.getByRole('button', { name: /^Pause, 0:0[1-7]$/ }),
  ).toBeVisible();
  await press(phone, 'Enlarge the photo from Léa');
  await expect(phone.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalWidth',
    960,
  );
});

test('acceptance check 10: offline, a text shows as queued, and as sent after reconnecting', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily();
  watch.link.disable();
  const phone = await stage.openPhone({ as: admin });
  await openThread(phone);

  await goOffline(phone);
  await write(phone, 'Grandma is picking you up');
  await expect(shown(phone, 'Queued')).toBeVisible();

  await goOnline(phone);
  await expect(shown(phone, /· Sent$/)).toBeVisible();
  await expect(shown(phone, 'will arrive once it is back')).toBeVisible();

  watch.link.enable();
  await expect(shown(phone, /· Delivered$/)).toBeVisible();
});

test('a photo queued offline is sent once, after the app is closed and opened again', async ({
  stage,
}) => {
  const { admin, watch } = await stage.newFamily();
  const { messages } = watch.features;
  await messages.send(admin.user.id, { kind: 'text', body: 'Show me!' });
  let phone = await stage.openPhone({ as: admin });
  await openThread(phone);
  await expect(shown(phone, 'Show me!')).toBeVisible();
  await goOffline(phone);
  await sendPhoto(phone);
  await expect(shown(phone, 'Queued')).toBeVisible();
  await phone.waitForFunction(() =>
    /"pages":.*Show me!/.test(Object.values(localStorage).join()),
  );

  phone = await relaunch(phone);
  await openThread(phone);
  for (const text of ['No connection', 'Show me!', 'Queued']) {
    await expect(shown(phone, text)).toBeVisible();
  }

  await goOnline(phone);
  await expect(shown(phone, /· Delivered$/)).toBeVisible();
  await write(phone, 'There');
  await expect(shown(phone, /· Delivered$/)).toHaveCount(2);
  expect(messages.kept.map(({ kind }) => kind)).toEqual([
    'text',
    'photo',
    'text',
  ]);
});

test('older messages load as the thread is scrolled up', async ({ stage }) => {
  const { admin, watch } = await stage.newFamily();
  for (let n = 1; n <= 45; n++) {
    await watch.features.messages.send(admin.user.id, {
      kind: 'text',
      body: `Number ${n}.`,
    });
  }
  const phone = await stage.openPhone({ as: admin });
  await expect(phone.getByRole('tab', { name: '45 unread' })).toBeVisible();
  await openThread(phone);
  await shown(phone, 'Number 45.').hover();

  await expect(async () => {
    await phone.mouse.wheel(0, -3000);
    await expect(shown(phone, 'Number 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a tap on its push opens the thread', async ({ stage }) => {
  const { admin, watch } = await stage.newFamily();
  const phone = await stage.openPhone({ as: admin });
  await openTab(phone, 'Chats');
  await watch.features.messages.send(admin.user.id, { kind: 'photo' });

  await tapPush(phone, await pushOfType(stage.demo, phone, 'message'));

  await expect(phone.getByLabel('Enlarge the photo from Léa')).toBeVisible();
});
