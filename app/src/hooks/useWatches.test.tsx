import { MINUTE } from '@mitaine/contract';
import { aPosition, SPARE_LABEL } from '@mitaine/dev/canned/records';
import { useIsFetching } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { PHOTO } from '../../test/device';
import { setUpPhone } from '../../test/phone';
import { useLocate } from './useLocate';
import { usePairWatch } from './usePairWatch';
import { useChildren, useLastPosition, useWatchStatus } from './useWatches';

const WATCHES = '/families/:familyId/watches';
const minutesAgo = minutes =>
  new Date(Date.now() - minutes * MINUTE).toISOString();

async function mountWatch() {
  const phone = await setUpPhone();
  const { watch } = phone.world;
  const hooks = await phone.mount(function useAll() {
    return {
      children: useChildren(),
      live: { ...useWatchStatus(watch), lastPosition: useLastPosition(watch) },
      refresh: useLocate(watch),
      pair: usePairWatch(),
      fetching: useIsFetching(),
    };
  });
  const until = expected =>
    waitFor(() => expect(hooks.current).toMatchObject(expected));
  await until({ children: { isLoaded: true }, fetching: 0 });
  return { ...phone, watch, hooks, until };
}

test('a fix moves the watch, an older one does not, and neither touches the list of children', async () => {
  const { server, watch, hooks, until } = await mountWatch();
  const { children } = hooks.current;
  const newest = aPosition(watch.id);
  await server.play(
    ['position.new', newest],
    ['position.new', aPosition(watch.id, { recordedAt: minutesAgo(5) })],
    ['watch.status', { watchId: watch.id, battery: 0 }],
  );
  await until({ live: { battery: 0, online: true, lastPosition: newest } });
  expect(hooks.current.children).toBe(children);
});

test('a slow refetch does not undo a fix that came meanwhile', async () => {
  const { server, watch, hooks, until } = await mountWatch();
  let release;
  server.intercept(`GET ${WATCHES}`, handle => {
    const stale = handle();
    return new Promise(resolve => (release = () => resolve(stale)));
  });
  hooks.current.children.refetch();
  await waitFor(() => expect(release).toBeDefined());

  const fix = aPosition(watch.id);
  await server.play(['position.new', fix]);
  await until({ live: { lastPosition: fix }, fetching: 1 });
  release();
  await until({ fetching: 0 });
  expect(hooks.current.live.lastPosition).toEqual(fix);
});

test('Refresh is answered by a new fix, not by a backlog', async () => {
  const { server, watch, hooks, until } = await mountWatch();
  act(() => hooks.current.refresh.locate());
  await until({ refresh: { state: 'waiting' } });

  const backlog = aPosition(watch.id, { recordedAt: minutesAgo(40) });
  await server.play(['position.new', backlog]);
  await until({
    live: { lastPosition: backlog },
    refresh: { state: 'waiting' },
  });

  await server.play(['position.new', aPosition(watch.id)]);
  await until({ refresh: { state: 'answered' } });
});

test('Refresh says when the watch does not answer, and when there is no connection', async () => {
  const { server, hooks, until, setOnline } = await mountWatch();
  act(() => hooks.current.refresh.locate());
  await until({ refresh: { state: 'waiting' } });
  const [{ answer }] = server.received(`POST ${WATCHES}/:watchId/locate`);
  await server.play(['command.ack', { ...answer, state: 'failed' }]);
  await until({ refresh: { state: 'unanswered' } });

  await setOnline(false);
  act(() => hooks.current.refresh.locate());
  await until({ refresh: { state: 'failed', failure: 'offline' } });
});

test('a second child joins the family once, despite a lost answer, and the photo follows', async () => {
  const { server, world, device, hooks, until } = await mountWatch();
  const { birthYear, timeZone } = world.watch;
  const noah = {
    ...SPARE_LABEL,
    familyId: world.familyId,
    childName: 'Noah',
    birthYear,
    timeZone,
    consent: true,
  };
  server.intercept('POST /watches/pair', handle => handle() && 'lost');
  await act(() =>
    expect(hooks.current.pair(noah, PHOTO)).rejects.toMatchObject({
      code: 'offline',
    }),
  );
  await act(() => hooks.current.pair(noah, PHOTO));

  const photoUrl = expect.stringMatching(/^\/families\//);
  await until({
    children: {
      watches: [{ childName: 'Léa' }, { childName: 'Noah', photoUrl }],
    },
  });
  const [upload] = server.received(`PUT ${WATCHES}/:watchId/photo`);
  expect(upload.body).toContain('name="photo"');
  expect(device.files.discard).toHaveBeenCalledWith(PHOTO);
});
