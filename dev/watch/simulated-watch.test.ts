import { once } from 'node:events';
import { distanceM, MINUTE } from '@mitaine/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { PLACES } from '../plateau/places';
import { newIdentity } from './identity';
import { SimulatedWatch } from './simulated-watch';

let server;
let watch;
let received;
let pairingId;

const fixes = () => received.filter(frame => frame.type === 'position');
const setCoverage = coverage =>
  watch.act({ feature: 'radio', type: 'setCoverage', coverage });
const report = () => watch.act({ feature: 'tracking', type: 'report' });
const drained = () => expect.poll(() => watch.link.backlog).toBe(0);

beforeEach(async () => {
  received = [];
  pairingId = 'first';
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', socket => {
    socket.on('message', data => {
      const frame = JSON.parse(data);
      const greeting = frame.type === 'hello' && { pairingId };
      received.push(frame);
      socket.send(JSON.stringify({ type: 'ack', id: frame.id, ...greeting }));
    });
  });
  await once(server, 'listening');
  watch = new SimulatedWatch(
    `http://127.0.0.1:${server.address().port}`,
    newIdentity(),
  );
  await watch.connect();
  await drained();
});

afterEach(() => {
  watch.close();
  server.close();
});

async function live(durationMs) {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  watch.startClock();
  vi.advanceTimersByTime(durationMs);
  vi.useRealTimers();
  await drained();
}

test('answers locate with a position, then the ack', async () => {
  const [socket] = server.clients;
  socket.send(
    JSON.stringify({ type: 'command', id: 'c1', name: 'locate', payload: {} }),
  );

  await expect
    .poll(() => received.slice(-2))
    .toMatchObject([
      { type: 'position' },
      { type: 'command.ack', commandId: 'c1' },
    ]);
});

test('connects at once for an SOS, and says that it holds one', async () => {
  const [socket] = server.clients;
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  socket.terminate();
  await once(watch.link, 'disconnected');

  const pressedAt = new Date().toISOString();
  const answer = watch.link.send('sos', { pressedAt }, { urgent: true });
  const [, request] = await once(server, 'connection');
  vi.useRealTimers();
  expect(request.url).toBe('/watch?sos');
  expect((await answer).type).toBe('ack');
});

test('keeps its fixes while out of coverage, and sends them after a new hello', async () => {
  setCoverage(false);
  report();
  report();
  expect(watch.view().radio).toEqual({
    coverage: false,
    connected: false,
    backlog: 2,
  });

  received = [];
  setCoverage(true);
  await drained();
  expect(received.map(frame => frame.type)).toEqual([
    'hello',
    'position',
    'position',
    'status',
  ]);
});

test('sends nothing of one child to the next pairing', async () => {
  setCoverage(false);
  report();
  pairingId = 'second';
  setCoverage(true);
  await drained();

  expect(fixes()).toEqual([]);
  expect(watch.view().tracking.lastFix).toBeNull();
});

test('comes back by itself when the server closes the link, and is silent once unpaired', async () => {
  pairingId = null;
  for (const socket of server.clients) socket.close();
  await once(watch.link, 'connected');
  await live(10 * MINUTE);

  expect(received.at(-1).type).toBe('hello');
});

test('a tap on Pair is not kept for later', () => {
  setCoverage(false);
  expect(() => watch.act({ feature: 'pairing', type: 'open' })).toThrow(
    'Pairing needs coverage.',
  );
  expect(watch.link.backlog).toBe(0);
});

test('reports every 2 minutes when still', async () => {
  await live(10 * MINUTE);
  expect(fixes()).toHaveLength(6);
});

test('walks to a place within a minute, reporting on the way', async () => {
  watch.act({ feature: 'movement', type: 'walkTo', place: 'school' });
  await live(MINUTE);

  expect(watch.view().movement).toEqual({ at: 'school', walkingTo: null });
  expect(fixes().length).toBeGreaterThan(20);
  expect(distanceM(fixes().at(-1), PLACES.school)).toBeLessThan(40);
});
