import { screen } from '@testing-library/react-native';
import { expectText, press, setUpPhone } from '../../test/phone';

test('History is built before its first visit, but only a visit counts as a look', async () => {
  const day = jest.fn(() => ({ positions: [], stops: [], silences: [] }));
  const { launch } = await setUpPhone({
    routes: { 'GET /families/:familyId/watches/:watchId/history': day },
  });
  launch();
  await screen.findByLabelText('Day', { includeHiddenElements: true });
  await screen.findByText('Notifications', { includeHiddenElements: true });
  expect(day).not.toHaveBeenCalled();

  await press('History', 'tab');
  await expectText(/^No movement/);
  expect(day).toHaveBeenCalled();
});
