import fc from 'fast-check';
import { expect, it } from 'vitest';
import { imei, imeiCheckDigit, pairingLink, readPairingLink } from './pairing';

const anyImei = fc
  .stringMatching(/^\d{14}$/)
  .map(digits => digits + imeiCheckDigit(digits));

it('accepts a known IMEI, and catches any one mistyped digit', () => {
  expect(imei.check(imei.clean('49-015420-323751 8'))).toBeUndefined();
  fc.assert(
    fc.property(anyImei, fc.nat(14), fc.nat(8), (right, index, shift) => {
      const digit = (Number(right[index]) + 1 + shift) % 10;
      const typed = right.slice(0, index) + digit + right.slice(index + 1);
      expect(imei.check(typed)).toBe('invalid_imei');
    }),
  );
});

it("reads a watch's QR code, and no other", () => {
  const label = { imei: '490154203237518', pairingCode: 'K7M2QX' };
  expect(readPairingLink(pairingLink(label).toLowerCase())).toEqual(label);
  expect(readPairingLink('mitaine://pair?imei=1&code=K7M2QX')).toBeNull();
  expect(readPairingLink('https://example.ca')).toBeNull();
});
