import { expect, it } from 'vitest';
import { describeError } from './log-options';

it('keeps addresses, values and coordinates out of a logged error', () => {
  const error = Object.assign(
    new Error('550 <camille@example.ca> near 45.5318, bad input: "Léa"'),
    { code: '22P02', detail: 'Key (email)=(camille@example.ca)' },
  );
  const logged = JSON.stringify(describeError(error));
  expect(logged).not.toMatch(/camille|45\.53|Léa/);
  expect(logged).toMatch(/22P02.*log-options\.test/);
});
