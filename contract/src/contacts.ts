import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { WatchItem } from './sync';
import { Field, partialOf } from './validation/dto';
import {
  flag,
  name,
  nullable,
  optional,
  rule,
  stringRule,
  uuid,
} from './validation/rules';

// Phones' address books wrap a copied number in invisible direction marks.
const readPhone = (typed: string) =>
  parsePhoneNumberFromString(
    typed
      .replace(/\p{Cf}/gu, '')
      .replace(/\s+/g, ' ')
      .trim(),
    { defaultCountry: 'CA', extract: false },
  );

function inE164(typed: string): string | undefined {
  const phone = readPhone(typed);
  // E.164 has no room for an extension, and dropping it would dial someone else.
  if (!phone?.isPossible() || phone.ext) return undefined;
  const lacksAreaCode =
    phone.countryCallingCode === '1' && phone.nationalNumber.length < 10;
  return lacksAreaCode ? undefined : phone.number;
}

/** Taken as people type it, and kept in E.164. With no country code, it is Canadian. */
const phoneNumber = stringRule(
  { example: '+15145550142' },
  value => (inE164(value) ? undefined : 'invalid_phone'),
  value => inE164(value) ?? value.trim(),
);

/** "(514) 555-0142", or "+33 6 12 34 56 78" from abroad. */
export function displayPhone(e164: string): string {
  const phone = readPhone(e164);
  if (!phone) return e164;
  return phone.countryCallingCode === '1'
    ? phone.formatNational()
    : phone.formatInternational();
}

const videoFlag = rule(flag.schema, (value, siblings) =>
  value === true && siblings?.userId === null
    ? 'video_needs_member'
    : flag.check(value),
);

export class ContactDto {
  @Field(name) name!: string;
  @Field(phoneNumber) phone!: string;
  @Field(name) relation!: string;
  @Field(optional(flag)) allowVoice?: boolean;
  @Field(optional(videoFlag)) allowVideo?: boolean;
  /** Gets through in class, and is dialled after an SOS. Only a member can also get the alert. */
  @Field(optional(flag)) isEmergency?: boolean;
  /** The member of the family who is this contact. */
  @Field(optional(nullable(uuid))) userId?: string | null;
}

export class ContactChangesDto extends partialOf(ContactDto) {}

export type WatchContact = WatchItem & Required<ContactDto>;

/** A contact as the watch keeps it. */
export type PhonebookEntry = Required<ContactDto> & { id: string };
