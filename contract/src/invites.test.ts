import fc from 'fast-check';
import { expect, it } from 'vitest';
import { InviteTokenDto } from './invites';
import { parseDto } from './validation/dto';

const read = token => parseDto(InviteTokenDto, { token });

it('finds the token however its link was copied', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\w-]{43}$/), token => {
      const link = `https://mitaine.example/invite/${token}`;
      for (const pasted of [
        ` ${token}\n`,
        `mitaine://invite/${token}`,
        `See the invitation\n<${link}>.`,
        `${link}/?from=mail`,
        `https://filter.example/?url=${encodeURIComponent(link)}&id=1`,
      ]) {
        expect(read(pasted).value).toEqual({ token });
      }
    }),
  );
});

it('refuses a link that is no invitation', () => {
  expect(read('https://mitaine.example/confirm/abc').fields).toEqual({
    token: 'invalid_invite_link',
  });
});
