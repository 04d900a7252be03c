import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { links } from './links';

jest.mock('expo-linking');

const INVITATION = 'mitaine://invite/abc-123';

beforeEach(() => {
  getLinkingURL.mockReturnValue(INVITATION);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
});

test('the link that opened the app is handed over once', async () => {
  expect(await links.initial()).toBe(INVITATION);
  expect(await links.initial()).toBeNull();
});

test('a link that the open app followed does not start it again', async () => {
  const onLink = jest.fn();
  links.subscribe(onLink);
  addEventListener.mock.lastCall[1]({ url: INVITATION });
  expect(onLink).toHaveBeenCalledWith(INVITATION);
  expect(await links.initial()).toBeNull();
});
