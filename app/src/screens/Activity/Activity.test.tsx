import { expectText, press, setUpPhone } from '../../../test/phone';

test('says which zone was changed, and has words for an entry that names none', async () => {
  const phone = await setUpPhone();
  const { familyId, me } = phone.world;
  const changes = [
    { setting: 'zones', verb: 'removed', zoneName: 'Chez Mamie & Papi' },
    { setting: 'alarms', verb: 'added' },
  ];
  phone.world.list(`/families/${familyId}/activity`).push(
    ...changes.map(details => ({
      id: details.setting,
      action: 'setting_changed',
      userId: me.id,
      userName: me.displayName,
      details,
      createdAt: new Date().toISOString(),
    })),
  );
  phone.launch();
  await press('Watch', 'tab');
  await press(/Family members/);
  await press(/Who looked/);

  await expectText('Camille removed the safe zone “Chez Mamie & Papi”');
  await expectText('Camille added an alarm');
});
