import { LIMITS } from '@mitaine/contract';
import { hum, snapshot } from '@mitaine/dev/watch/sample-media';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { browserClip, phoneClip } from '../../test/clips';
import { measureClip } from './voice';

const outcome = upload => measureClip(upload).catch(refusal => refusal.code);

describe.each([
  ['AAC, index last', 'm4a', phoneClip],
  ['AAC, index first', 'm4a', s => phoneClip(s, { indexFirst: true })],
  ['Opus with no stated duration', 'webm', browserClip],
  ['WAV', 'wav', hum],
])('%s', (_, format, record) => {
  it('is measured, with a second of overrun allowed', async () => {
    expect(await outcome(await record(8))).toEqual({ format, durationS: 8 });
    expect(await outcome(await record(61))).toEqual({ format, durationS: 60 });
    expect(await outcome(await record(62))).toBe('clip_too_long');
  });

  it('is refused when cut short', async () => {
    const whole = await record(20);
    for (const share of [0.01, 0.5, 0.9]) {
      const part = whole.subarray(0, Math.floor(whole.length * share));
      expect(await outcome(part), `${share}`).toBe('not_a_clip');
    }
  });

  it('is measured or refused, whichever bytes are damaged', async () => {
    const whole = await record(1);
    const damage = fc.tuple(
      fc.nat(Math.min(whole.length, 1000) - 1),
      fc.nat(255),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(damage), async changes => {
        const damaged = Buffer.from(whole);
        for (const [at, byte] of changes) damaged[at] = byte;
        const result = await outcome(damaged);
        if (result.format) expect(result.durationS).toBeLessThanOrEqual(60);
        else expect(['not_a_clip', 'clip_too_long']).toContain(result);
      }),
    );
  });
});

it('refuses what is no recording, and one that is too large', async () => {
  for (const upload of [
    Buffer.alloc(0),
    Buffer.from('<html>'),
    await snapshot(),
  ]) {
    expect(await outcome(upload)).toBe('not_a_clip');
  }
  expect(await outcome(Buffer.alloc(LIMITS.voiceBytes + 1))).toBe('too_large');
});
