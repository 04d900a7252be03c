import { QueryClientProvider } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { expectText, press, setUpPhone } from '../../test/phone';

test('a screen that was left asks for nothing, and asks anew when it is back', async () => {
  const day = jest.fn(() => ({ positions: [], stops: [], silences: [] }));
  const { launch } = await setUpPhone({
    routes: { 'GET /families/:familyId/watches/:watchId/history': day },
  });
  launch();
  await press('History', 'tab');
  await expectText(/^No movement/);
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;

  async function requestsAfter(step) {
    const untilQuiet = () => waitFor(() => expect(client.isFetching()).toBe(0));
    await untilQuiet();
    day.mockClear();
    await step();
    await untilQuiet();
    return day.mock.calls.length;
  }
  const refreshAll = () => act(() => client.invalidateQueries());

  expect(await requestsAfter(refreshAll)).toBeGreaterThan(0);
  await press('Map', 'tab');
  expect(await requestsAfter(refreshAll)).toBe(0);
  expect(await requestsAfter(() => press('History', 'tab'))).toBeGreaterThan(0);
});
