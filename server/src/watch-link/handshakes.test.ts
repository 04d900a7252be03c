import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { Handshakes } from './handshakes';

function crowdOf(size) {
  const handshakes = new Handshakes();
  const letIn = new Set();
  for (let watch = 0; watch < size; watch++) {
    handshakes.add(() => letIn.add(watch));
  }
  return { handshakes, letIn };
}

it('lets a crowd in a few at each turn, ahead of what gives way', async () => {
  const { handshakes, letIn } = crowdOf(200);
  await setImmediate();
  expect(letIn.size).toBeLessThan(20);
  await handshakes.giveWay();
  expect(letIn.size).toBe(200);
});

it('is not held up by connections that never stop coming', async () => {
  const { handshakes, letIn } = crowdOf(50);
  for (let turn = 0; turn < 10_000; turn++) {
    handshakes.noteConnection();
    await setImmediate();
  }
  expect(letIn.size).toBe(50);
});
