import { MINUTE } from '@mitaine/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { silentIfHeardBy } from './silence-rule';

const minutes = fc.integer({ min: 1, max: 40 });
const minutesAgo = count => new Date(1e12 - count * MINUTE);

it('counts back 30 minutes of listening, however outages cut them up', () => {
  const history = fc.array(fc.record({ up: minutes, down: minutes }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(history, stretches => {
      const spans = [];
      const listened = [];
      let ago = 0;
      for (const { up, down } of stretches) {
        spans.push({ since: minutesAgo(ago + up), until: minutesAgo(ago) });
        for (let one = 0; one < up; one++) listened.push(minutesAgo(++ago));
        ago += down;
      }
      const hasJustRecovered = stretches[0].up < 5;
      expect(silentIfHeardBy(spans)).toEqual(
        hasJustRecovered ? undefined : listened[29],
      );
    }),
  );
});
