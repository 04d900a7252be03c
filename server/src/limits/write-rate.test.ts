import { DAY } from '@mitaine/contract';
import { hum } from '@mitaine/dev/watch/sample-media';
import { expect, it } from 'vitest';
import { ok } from '../../test/http-client';
import { connectPhone } from '../../test/phone-client';
import { sosFamily } from '../../test/sos-family';
import { useServer } from '../../test/test-server';
import { threadOf, watchRoutes } from '../../test/threads';
import { RATES } from './rates';

const server = useServer();

it('stops a runaway sender for the day by every way in, and never an SOS or its answer', async () => {
  const family = await sosFamily(server);
  const { admin, mamie, watch, link, feedOf, acknowledge } = family;
  const thread = await threadOf(admin, family);
  const phone = await connectPhone(server, admin);
  const text = { id: 'a', kind: 'text', body: 'Allô' };
  async function tryEachWay() {
    const routes = await Promise.all([
      thread.write('Allô'),
      thread.upload('voice', hum(1)),
      admin.post(`${watch.path}/locate`),
      watchRoutes(server, watch).upload(admin.id, 'voice', hum(1)),
    ]);
    return [
      ...routes.map(({ body }) => body),
      await phone.request('message.send', { ...text, threadId: thread.id }),
      await link.send('message.send', { ...text, to: admin.id }),
      await link.send('pairing.open'),
    ].map(({ code }) => code ?? 'taken');
  }

  expect(await tryEachWay()).toEqual(Array(7).fill('taken'));
  for (const rate of ['writesPerSenderAndKind', 'uploadsPerSender']) {
    await server.sql(
      'update rate_limits set points = $1 where starts_with(key, $2)',
      [RATES[rate].count, rate],
    );
  }
  expect(await tryEachWay()).toEqual(Array(7).fill('rate_limited'));

  await ok((await threadOf(mamie, family, 'group')).write('Allô'));
  await link.pressSos();
  await ok(acknowledge(admin, (await feedOf(admin))[0]));
  await server.advance(DAY);
  expect(await tryEachWay()).toEqual(Array(7).fill('taken'));
});

it('stores 1 GiB of media from a sender in 30 days, then only their texts', async () => {
  const family = await sosFamily(server);
  const { admin, mamie, watch } = family;
  const thread = await threadOf(admin, family);
  const clip = hum(1);
  const sendFromBoth = async id =>
    [
      await thread.upload('voice', clip, `phone-${id}`),
      await watchRoutes(server, watch).upload(admin.id, 'voice', clip, id),
    ].map(({ body }) => body.code ?? 'taken');

  await sendFromBoth('first');
  await server.sql(
    'update rate_limits set points = $1 where starts_with(key, $2)',
    [RATES.mediaBytesPerSender.count - clip.length, 'mediaBytesPerSender'],
  );
  expect(await sendFromBoth('last')).toEqual(['taken', 'taken']);
  expect(await sendFromBoth('over')).toEqual(['media_limit', 'media_limit']);
  expect(await sendFromBoth('last')).toEqual(['taken', 'taken']);
  expect(await thread.page()).toHaveLength(4);

  await ok(thread.write('Allô'));
  await ok((await threadOf(mamie, family, 'group')).upload('voice', clip));
  await server.advance(30 * DAY);
  expect(await sendFromBoth('over')).toEqual(['taken', 'taken']);
});
