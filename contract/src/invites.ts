import { email, LANGUAGES, type Language } from './accounts';
import type { Access } from './families';
import { AccessDto } from './members';
import type { IsoTime } from './time';
import { Field } from './validation/dto';
import { oneOf, stringRule } from './validation/rules';

export interface Invite extends Access {
  id: string;
  familyId: string;
  email: string;
  language: Language;
  status: 'invited';
  expiresAt: IsoTime;
  acceptedAt: IsoTime | null;
}

/** What the invitee may know before accepting. It says nothing of the children. */
export interface InviteOffer extends Access {
  inviterName: string;
}

export class InviteDto extends AccessDto {
  @Field(email) email!: string;
  @Field(oneOf(LANGUAGES)) language!: Language;
}

/** The token in the mail's link or the app's, even amid text or wrapped by a mail filter. */
export const inviteTokenIn = (text: string) =>
  /(?:\/|%2F)invite(?:\/|%2F)([\w-]+)/i.exec(text)?.[1];

const inviteToken = stringRule(
  {},
  value => (/^[\w-]+$/.test(value) ? undefined : 'invalid_invite_link'),
  value => inviteTokenIn(value) ?? value.trim(),
);

export class InviteTokenDto {
  @Field(inviteToken) token!: string;
}
