import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ContactChangesDto, displayPhone } from './contacts';
import { parseDto } from './validation/dto';

const read = phone => parseDto(ContactChangesDto, { phone });

it.each([
  '(514) 555-0142',
  '514.555.0142',
  ' 1 514 555 0142 ',
  '+1 (514) 555–0142',
  '514\u202F555\u20110142',
  '\u202A+1\u00A0514-555-0142\u202C',
])('takes %j', typed => {
  expect(read(typed).value).toEqual({ phone: '+15145550142' });
});

it.each(['555-0142', '911', '514 555-0142 ext. 12', '514 555-01422', 'Mamie'])(
  'refuses %j',
  typed => {
    expect(read(typed).fields).toEqual({ phone: 'invalid_phone' });
  },
);

it('reads back any number that it displays', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\+(1[2-9]\d\d[2-9]\d{6}|33[1-7]\d{8})$/),
      phone => {
        expect(read(displayPhone(phone)).value).toEqual({ phone });
      },
    ),
  );
});
