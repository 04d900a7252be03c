import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/device';
import { ServerClock } from '../serverClock';
import { ServerCache } from './serverCache';

test('the cache is saved for an answer, and not for the request before it', async () => {
  const { files } = createTestDevice();
  const cache = new ServerCache('user', new ServerClock(), files);
  await cache.open();

  await cache.client.fetchQuery({ queryKey: ['child'], queryFn: () => 'Léa' });
  await waitFor(() => expect(AsyncStorage.setItem).toHaveBeenCalled());
  cache.close();

  const [[, firstSaved]] = jest.mocked(AsyncStorage.setItem).mock.calls;
  expect(firstSaved).toContain('Léa');
});
