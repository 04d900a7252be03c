import { hasCoturn, startCoturn } from '@mitaine/dev/turn/coturn';
import {
  allowCalls,
  expect,
  launchByPush,
  mediaIn,
  openCallPage,
  press,
  pushOfType,
  sendFix,
  shown,
  test,
} from './harness';
import { withScratchDemo } from './harness/scratch-demo';
import { Stage } from './harness/stage';

async function expectGrowing(ends, ...figures) {
  const grows = async (end, figure) => {
    const before = (await mediaIn(end))[figure];
    const least = figure === 'soundEnergy' ? 0.001 : 3;
    await expect
      .poll(async () => (await mediaIn(end))[figure], { message: figure })
      .toBeGreaterThan(before + least);
  };
  await Promise.all(ends.flatMap(end => figures.map(one => grows(end, one))));
}

const expectClosed = (...ends) =>
  Promise.all(
    ends.map(end =>
      expect.poll(async () => (await mediaIn(end)).openTracks).toBe(0),
    ),
  );

/** Chromium's microphone beeps at least once in this time. */
async function soundHeardBy(page) {
  const before = await mediaIn(page);
  await page.waitForTimeout(1200);
  return (await mediaIn(page)).soundEnergy - before.soundEnergy;
}

test('a video call runs from the phone to the watch, and mute stops its sound', async ({
  stage,
}) => {
  const family = await stage.newFamily();
  await allowCalls(family);
  const { page, phone, face } = await openCallPage(stage, family);

  await press(phone, 'Video');
  await expect(shown(face, 'Incoming video call')).toBeVisible();
  expect((await mediaIn(page)).openTracks).toBe(0);
  await press(face, 'Answer');

  await expect(shown(phone, /^0:\d\d$/)).toBeVisible();
  await expectGrowing([phone, page], 'soundEnergy', 'videoFrames');
  await press(phone, 'Flip camera');
  await expect(phone.getByLabel('Your back camera')).toBeVisible();

  await phone.getByRole('switch', { name: 'Mute' }).click();
  await expect.poll(() => soundHeardBy(page)).toBeLessThan(1e-6);
  await phone.getByRole('switch', { name: 'Mute' }).click();
  await press(phone, 'Minimize the call');
  await expectGrowing([page], 'soundEnergy');

  await press(phone, /Return to the call/);
  await press(phone, 'Hang up');
  await expectClosed(phone, page);
});

test('a voice call runs from the watch to the phone, until its contact is removed', async ({
  stage,
}) => {
  const family = await stage.newFamily({ admin: { language: 'fr' } });
  const contact = await allowCalls(family);
  const { page, phone, face } = await openCallPage(stage, family);

  await press(face, 'Calls');
  await press(face, /by voice/);
  await expect(shown(phone, 'Appel vocal entrant')).toBeVisible();
  await press(face, 'Hang up');
  await press(phone, 'Message');
  await expect(shown(phone, /manqué/)).toBeVisible();

  await press(face, /by voice/);
  await press(phone, 'Répondre');
  await expectGrowing([phone, page], 'soundEnergy');
  expect(await mediaIn(phone)).toMatchObject({ videoFrames: 0, openTracks: 1 });

  await family.admin.api(
    'DELETE',
    `${family.path}/watches/${family.child.id}/contacts/${contact.id}`,
  );
  await expect(shown(phone, 'Appel non autorisé')).toBeVisible();
  await expectClosed(phone, page);
});

test('a call’s push starts the app while it still rings', async ({ stage }) => {
  const family = await stage.newFamily();
  const { admin, watch } = family;
  await allowCalls(family);
  const phone = await stage.openPhone({ as: admin });
  await phone.waitForResponse('**/me/push-tokens');
  // A page of the same origin keeps the phone's storage, and runs no app.
  await phone.goto('/health');

  watch.act({
    feature: 'calls',
    type: 'dial',
    to: admin.user.id,
    media: 'video',
    pageId: 'none',
  });
  await launchByPush(phone, await pushOfType(stage.demo, phone, 'call'));

  await expect(shown(phone, 'Incoming video call')).toBeVisible();
  await press(phone, 'Decline');
  await expect.poll(() => watch.view().calls.unanswered).toBe(true);
  await press(phone, 'Voice call');
  await expect(shown(phone, 'Waiting for an answer…')).toBeVisible();
});

test('acceptance check 8: a member with no linked contact sees no Call button', async ({
  stage,
}) => {
  const family = await stage.newFamily();
  await sendFix(family.watch);
  const member = await stage.addMember(family, {
    canSeeLocation: true,
    isEmergencyContact: true,
  });
  const phone = await stage.openPhone({ as: member });
  const callButtons = phone.getByRole('button', {
    name: /^(call|call child|video|set up calls|add yourself.*)$/i,
  });

  await expect(phone.getByRole('button', { name: 'Message' })).toBeVisible();
  await expect(callButtons).toHaveCount(0);
  family.watch.act({ feature: 'sos', type: 'press' });
  await press(phone, /SOS from Léa/);
  await expect(
    phone.getByRole('button', { name: 'Acknowledge' }),
  ).toBeVisible();
  await expect(callButtons).toHaveCount(0);

  await allowCalls(family, member, { allowVideo: false });
  await press(phone, 'Call child');
  await expect.poll(() => family.watch.view().calls.call).not.toBeNull();
  family.watch.act({ feature: 'calls', type: 'hangUp' });
  await expect(shown(phone, 'Call declined')).toBeVisible();
  await press(phone, 'Close');
  await press(phone, 'Back');
  await expect(callButtons).toHaveText([/Call$/]);
});

test('a call that has no direct route goes through coturn', async ({
  browser,
}) => {
  test.skip(!hasCoturn(), 'coturn is not installed');
  const coturn = await startCoturn();
  const options = {
    seed: false,
    previewFolder: process.env.PREVIEW_FOLDER,
    turnUrl: coturn.url,
  };
  await withScratchDemo(options, async demo => {
    const stage = new Stage(demo, browser);
    const family = await stage.newFamily();
    await allowCalls(family);
    const { page, phone, face } = await openCallPage(stage, family, 'relay');

    await press(phone, 'Video');
    await press(face, 'Answer');

    await expectGrowing([phone, page], 'soundEnergy', 'videoFrames');
    expect((await mediaIn(phone)).route).toBe('relay');
    expect((await mediaIn(page)).route).toBe('relay');
    await stage.close();
  }).finally(coturn.close);
});
