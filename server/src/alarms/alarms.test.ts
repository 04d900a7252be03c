import { expect, it } from 'vitest';
import { newFamily } from '../../test/fixtures';
import { useServer } from '../../test/test-server';
import { addTo, anAlarm } from '../../test/watch-settings';

const server = useServer();

it('tidies an alarm, and names each bad field of an edit', async () => {
  const family = await newFamily(server);
  const label = '🎻'.repeat(30);
  const alarm = await addTo(
    family,
    'alarms',
    anAlarm({ label: ` ${label} `, weekdays: [5, 1, 5] }),
  );
  expect(alarm).toMatchObject({ label, weekdays: [1, 5], enabled: true });

  const { body } = await family.admin.patch(
    `${family.watch.path}/alarms/${alarm.id}`,
    {
      label: 'x'.repeat(31),
      time: '24:00',
      weekdays: [0],
      category: 'nap',
      syncState: 'synced',
    },
  );
  expect(body.fields).toEqual({
    label: 'label_too_long',
    time: 'invalid_time',
    weekdays: 'invalid_weekdays',
    category: 'invalid',
    syncState: 'unknown_field',
  });
});
