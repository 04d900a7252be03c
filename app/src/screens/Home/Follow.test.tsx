import { MINUTE, SECOND } from '@mitaine/contract';
import { screen } from '@testing-library/react-native';
import { setUpPhone } from '../../../test/phone';

test('with no fix the countdown waits for the watch, and it ends with no word from the server', async () => {
  const { world, launch } = await setUpPhone();
  const { familyId, watch } = world;
  let until;
  world.list(`/families/${familyId}/watches/${watch.id}/follow`).push({
    watchId: watch.id,
    startedAt: new Date(Date.now() - MINUTE).toISOString(),
    // Counted from the first request, however long the launch takes.
    get until() {
      return (until ??= new Date(Date.now() + 3 * SECOND).toISOString());
    },
    positions: [],
  });
  launch();

  expect(await screen.findByText(/waiting for the watch/)).toBeOnTheScreen();

  expect(await screen.findByText('Follow')).toBeOnTheScreen();
  expect(screen.queryByText(/waiting for the watch/)).toBeNull();
});
