import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { apiClient } from '../api-client';
import { Cleanup } from '../cleanup';
import { scratchDatabase } from '../database';
import { CAMILLE, IDENTITIES } from './family';
import { openReplay } from './replay';
import { startDemo } from './start';

const cleanup = new Cleanup();
let demo;
let readWatches;

beforeAll(async () => {
  const previewFolder = mkdtempSync(join(tmpdir(), 'mitaine-page-'));
  cleanup.add(() => rmSync(previewFolder, { recursive: true }));
  writeFileSync(join(previewFolder, 'index.html'), 'The page');
  const database = await scratchDatabase('test');
  cleanup.add(database.drop);
  demo = cleanup.own(
    await startDemo({ port: 0, databaseUrl: database.url, previewFolder }),
  );

  const { email, password } = CAMILLE;
  const { token, user } = await apiClient(demo.url)('POST', '/auth/login', {
    email,
    password,
  });
  const path = `/families/${user.memberships[0].familyId}/watches`;
  readWatches = () => apiClient(demo.url, token)('GET', path);
});
afterAll(() => cleanup.run());

test('the admin finds both children online, each with a position', async () => {
  const located = { online: true, lastPosition: { lat: expect.any(Number) } };
  await expect.poll(readWatches).toMatchObject([
    { childName: 'Léa', battery: 82, ...located },
    { childName: 'Noah', ...located },
  ]);
});

test.each(['/', '/phone'])('%s serves the page', async path => {
  expect(await (await fetch(demo.url + path)).text()).toBe('The page');
});

test('an action on the panel reaches the server, and a bad one is refused', async () => {
  const page = new WebSocket(`${demo.url}/demo/panel`, { origin: demo.url });
  const messages = [];
  page.on('message', data => messages.push(JSON.parse(data)));
  await once(page, 'open');

  for (const percent of [140, 14]) {
    const action = { feature: 'battery', type: 'set', percent };
    page.send(JSON.stringify({ imei: IDENTITIES.noah.imei, action }));
  }

  await expect.poll(readWatches).toMatchObject([{}, { battery: 14 }]);
  await expect
    .poll(() => messages.at(-1).state.watches[1].battery.percent)
    .toBe(14);
  expect(messages).toContainEqual({
    type: 'refused',
    reason: 'The battery takes a whole number from 0 to 100.',
  });
  page.close();
});

test("another site's page cannot open the panel", async () => {
  const page = new WebSocket(`${demo.url}/demo/panel`, {
    origin: 'https://elsewhere.example',
  });
  await expect(once(page, 'open')).rejects.toThrow('socket hang up');
});

test('a live replay moves the child, and ends with its socket', async () => {
  const replaying = () => demo.watches.lea.view().tracking.replaying;
  const fix = { lat: 46.81, lng: -71.21, accuracyM: 9, source: 'gps' };
  const replay = await openReplay(demo.url, 'lea', 'live');
  const recordedAt = new Date(Date.now() + 1).toISOString();

  expect(
    await replay.send([
      { ...fix, recordedAt },
      { ...fix, lat: 0, lng: 0, recordedAt },
    ]),
  ).toEqual([null, 'null_island']);
  expect((await readWatches())[0].lastPosition).toMatchObject(fix);
  expect(replaying()).toBe(true);

  replay.close();
  await expect.poll(replaying).toBe(false);
});

test('a port that is taken gets advice', async () => {
  const port = Number(new URL(demo.url).port);
  await expect(startDemo({ port, databaseUrl: '' })).rejects.toThrow(
    `npm run dev -- --port ${port + 1}`,
  );
});
