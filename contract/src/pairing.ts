import { Field, parseDto } from './validation/dto';
import { name, optional, rule, stringRule, uuid } from './validation/rules';
import { birthYear, timeZone } from './watches';
import type { Language } from './accounts';

/** What a guardian agrees to. The server keeps the very words with each pairing. */
export const CONSENT_TEXT: Record<Language, string> = {
  fr: 'Je suis le parent ou le tuteur de cet enfant. J’accepte que Mitaine recueille son prénom, son année de naissance, sa photo, sa position, ses messages et la liste de ses appels pour que ma famille puisse le localiser et le joindre. Ces données sont hébergées au Canada, ne sont jamais vendues et sont effacées si je dissocie la montre. Les notifications et la carte passent par Apple ou Google, parfois hors du Canada.',
  en: 'I am this child’s parent or guardian. I agree that Mitaine collects their first name, birth year, photo, location, messages and list of calls so that my family can locate and reach them. This data is stored in Canada, is never sold, and is erased if I unpair the watch. Notifications and the map go through Apple or Google, sometimes outside Canada.',
};

/** The Luhn digit that completes the first 14 digits of an IMEI. */
export function imeiCheckDigit(digits: string): string {
  const sum = [...digits].reduce((total, digit, index) => {
    const weighted = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return String((10 - (sum % 10)) % 10);
}

// Labels print both in groups, and people type them that way.
const ungrouped = (value: string) => value.replace(/[\s-]/g, '');

export const imei = stringRule(
  { pattern: '^\\d{15}$' },
  value =>
    /^\d{15}$/.test(value) && value.endsWith(imeiCheckDigit(value.slice(0, 14)))
      ? undefined
      : 'invalid_imei',
  ungrouped,
);

const pairingCode = stringRule(
  { pattern: '^[A-Za-z0-9]{6}$' },
  value => (/^[A-Z0-9]{6}$/.test(value) ? undefined : 'invalid_pairing_code'),
  value => ungrouped(value).toUpperCase(),
);

const consent = rule({ type: 'boolean', enum: [true] }, value =>
  value === true ? undefined : 'consent_required',
);

export class WatchLabelDto {
  @Field(imei) imei!: string;
  @Field(pairingCode) pairingCode!: string;
}

export class PairWatchDto extends WatchLabelDto {
  @Field(name) childName!: string;
  @Field(birthYear) birthYear!: number;
  @Field(timeZone) timeZone!: string;
  @Field(consent) consent!: boolean;
  @Field(optional(uuid)) familyId?: string;
}

const PAIRING_LINK = 'mitaine://pair?';

/** What the QR code on the back of a watch holds. */
export const pairingLink = (label: WatchLabelDto) =>
  `${PAIRING_LINK}imei=${label.imei}&code=${label.pairingCode}`;

/** The label in a scanned code, or null if the code is not a Mitaine watch's. */
export function readPairingLink(scanned: string): WatchLabelDto | null {
  if (!scanned.toLowerCase().startsWith(PAIRING_LINK)) return null;
  const query = new URLSearchParams(scanned.slice(PAIRING_LINK.length));
  const label = { imei: query.get('imei'), pairingCode: query.get('code') };
  return parseDto(WatchLabelDto, label).value ?? null;
}
