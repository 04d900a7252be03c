import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Sealer } from './sealer';

const key = id => ({ id, bytes: Buffer.alloc(32, id) });

it('opens whatever an older key sealed', () => {
  const [before, after] = [[key('old')], [key('new'), key('old')]];
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      const sealed = new Sealer(before).seal(Buffer.from(bytes));
      expect(new Sealer(after).open(sealed)).toEqual(Buffer.from(bytes));
    }),
  );
});

it('refuses a value in which any byte has changed', () => {
  const sealer = new Sealer([key('one')]);
  const sealed = sealer.seal('Je suis au parc');
  for (const index of sealed.keys()) {
    const tampered = Buffer.from(sealed);
    tampered[index] ^= 1;
    expect(() => sealer.open(tampered)).toThrow();
  }
});
