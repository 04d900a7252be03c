import { DAY } from '@mitaine/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/device';
import { savedCache, untilCached } from '../../../test/steps';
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

test('a fix that has grown too old leaves the disk of a phone that gets no answer', async () => {
  const user = { id: 'user' };
  const clock = new ServerClock();
  const cache = new ServerCache(user.id, clock, createTestDevice().files);
  const recordedAt = new Date(clock.now() - 6 * DAY).toISOString();
  await cache.open();
  cache.client.setQueryData(['watch'], { lastPosition: { recordedAt } });
  await untilCached(user, recordedAt);

  clock.offsetMs.set(2 * DAY);
  await cache.client.prefetchQuery({
    queryKey: ['child'],
    queryFn: () => Promise.reject(new Error('Offline')),
    retry: false,
  });

  await untilCached(user, '"lastPosition":null').finally(() => cache.close());
  expect(await savedCache(user)).not.toContain(recordedAt);
});
