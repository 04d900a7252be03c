import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Outbox, RESEND_AFTER_MS } from './outbox';

let outbox;
let sent;

const ids = count => Array.from({ length: count }, (_, index) => `${index}`);
const add = (id, options?) => outbox.add({ id, type: 'position' }, options);
const resume = () => outbox.resume(frame => sent.push(frame.id));

beforeEach(() => {
  vi.useFakeTimers();
  outbox = new Outbox();
  sent = [];
  resume();
});
afterEach(() => vi.useRealTimers());

test('sends the oldest 100, then one more for each answer', () => {
  ids(150).forEach(id => add(id));
  expect(sent).toEqual(ids(100));

  outbox.answer({ type: 'ack', id: '42' });
  expect(sent).toEqual(ids(101));
});

test('an urgent frame passes a full window, and goes first on a new connection', () => {
  ids(150).forEach(id => add(id));
  add('urgent', { urgent: true });
  expect(sent).toEqual([...ids(100), 'urgent']);

  outbox.pause();
  sent = [];
  resume();
  expect(sent).toEqual(['urgent', ...ids(100)]);
});

test('a frame is kept until an error says not to retry', async () => {
  const outcome = add('a');
  outbox.answer({ type: 'error', id: 'a', code: 'server_error', retry: true });
  expect(sent).toEqual(['a']);
  vi.advanceTimersByTime(RESEND_AFTER_MS);
  expect(sent).toEqual(['a', 'a']);

  outbox.answer({ type: 'error', id: 'a', code: 'fix_too_old', retry: false });
  expect(await outcome).toMatchObject({ code: 'fix_too_old' });
  expect(outbox.size).toBe(0);
});

test('only an urgent frame overtakes one that must go again', () => {
  add('a');
  outbox.answer({ type: 'error', id: 'a', code: 'server_error', retry: true });
  add('b');
  add('urgent', { urgent: true });
  vi.advanceTimersByTime(RESEND_AFTER_MS);

  expect(sent).toEqual(['a', 'urgent', 'a', 'b']);
});

test('nothing that was wiped is ever sent again', async () => {
  const outcome = add('a');
  outbox.answer({ type: 'error', id: 'a', code: 'server_error', retry: true });
  outbox.wipe();
  vi.runAllTimers();
  outbox.pause();
  resume();

  expect(sent).toEqual(['a']);
  expect(await outcome).toEqual({ type: 'dropped' });
});
