import { SECOND } from '@mitaine/contract';
import { freePort } from '@mitaine/dev/built-server';
import { expect, it } from 'vitest';
import { httpClient } from '../../test/http-client';
import { sosFamily } from '../../test/sos-family';
import { useServer } from '../../test/test-server';

const port = await freePort();
const server = useServer(() => ({
  METRICS_PORT: String(port),
  LOG_LEVEL: 'silent',
}));

async function measured(name) {
  const { body } = await httpClient({ url: `http://127.0.0.1:${port}` }).get(
    '/metrics',
  );
  const line = body.split('\n').find(one => one.startsWith(`mitaine_${name} `));
  return line && Number(line.split(' ')[1]);
}

it('measures ingest, SOS delay, push failures and job age, off the public port', async () => {
  const { link } = await sosFamily(server);
  await link.sendFix();
  server.relay.behave('fail');
  await link.pressSos();
  await server.settle();
  expect(await measured('fixes_total')).toBe(1);
  expect(await measured('connections{kind="watch"}')).toBe(1);
  expect(
    await measured('pushes_total{outcome="failed"}'),
  ).toBeGreaterThanOrEqual(2);
  expect(await measured('job_age_seconds{queue="sos-push"}')).toBeGreaterThan(
    0,
  );

  server.relay.behave('ok');
  await server.advance(10 * SECOND);
  expect(await measured('sos_delay_seconds_count')).toBe(2);
  expect(await measured('job_age_seconds{queue="sos-push"}')).toBeUndefined();
  expect((await httpClient(server).get('/metrics')).status).toBe(404);
});
