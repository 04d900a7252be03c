import { MINUTE, SECOND } from '@mitaine/contract';
import { afterEach, expect, test, vi } from 'vitest';
import { Movement } from './movement';
import { Tracking } from './tracking';

afterEach(() => vi.useRealTimers());

test('a followed watch sends a fix every 10 s, and stops by itself whatever older order comes', () => {
  vi.useFakeTimers({ now: MINUTE });
  const link = { paired: true, send: vi.fn() };
  const tracking = new Tracking(link, new Movement('home', false), {});
  const at = ms => new Date(ms).toISOString();
  const follow = (askedMs, untilMs) =>
    tracking.commands.follow({
      askedAt: at(askedMs),
      until: at(untilMs),
      everyS: 10,
    });
  function fixesIn(seconds) {
    link.send.mockClear();
    for (let second = 0; second < seconds; second++) {
      vi.advanceTimersByTime(SECOND);
      tracking.tick(SECOND);
    }
    return link.send.mock.calls.length;
  }

  follow(MINUTE, 2 * MINUTE);
  follow(0, 30 * MINUTE);

  expect(link.send).toHaveBeenCalledOnce();
  expect(fixesIn(60)).toBe(6);
  expect(fixesIn(60)).toBe(0);
});
