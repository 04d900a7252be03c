import {
  expectNoText,
  expectText,
  press,
  setUpPhone,
} from '../../../test/phone';

test('a contact whose app has gone unopened is not shown as ready', async () => {
  const { world, launch } = await setUpPhone();
  world.list(`/families/${world.familyId}/sos-readiness`).push({
    userId: 'mamie',
    displayName: 'Mamie',
    phoneRegistered: true,
    notificationsAllowed: true,
    ringsWhenSilenced: true,
    appUnused: true,
    calls: [],
  });
  launch();
  await press('Watch', 'tab');
  await press(/Family members/);
  await press(/SOS readiness/);
  await expectText('App not opened for two months');
  await expectText('Emergency contacts ready: 0 of 1');
  await expectNoText('Ready');
});
