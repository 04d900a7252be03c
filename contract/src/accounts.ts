import { isEmail } from 'class-validator';
import type { Membership } from './families';
import { LIMITS } from './limits';
import { notificationChoices, type NotificationChoices } from './push';
import type { IsoTime } from './time';
import { Field } from './validation/dto';
import {
  characterCount,
  name,
  oneOf,
  optional,
  stringRule,
} from './validation/rules';

export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface User {
  id: string;
  email: string;
  emailConfirmed: boolean;
  displayName: string;
  language: Language;
  createdAt: IsoTime;
}

export interface Me extends User {
  notifications: NotificationChoices;
  memberships: Membership[];
}

export interface SignedIn {
  token: string;
  user: Me;
}

/** A phone that is signed in to the account. */
export interface SignIn {
  id: string;
  /** As the phone named itself, if it did. */
  phoneName: string | null;
  createdAt: IsoTime;
  /** It is the one that asks. */
  current: boolean;
}

export interface SupportContact {
  email: string;
  /** In E.164. */
  phone: string;
  privacyOfficerEmail: string;
}

export const email = stringRule(
  { format: 'email' },
  value =>
    isEmail(value) && !/["\s]/.test(value) ? undefined : 'invalid_email',
  value => value.trim().toLowerCase(),
);

const password = (minLength: number) =>
  stringRule(
    { format: 'password', minLength, maxLength: LIMITS.passwordMaxLength },
    value => {
      const length = characterCount(value);
      if (length < minLength) return 'password_too_short';
      return length > LIMITS.passwordMaxLength
        ? 'password_too_long'
        : undefined;
    },
    // Keyboards differ in how they compose an accent.
    value => value.normalize('NFC'),
  );

const newPassword = password(LIMITS.passwordMinLength);
const currentPassword = password(1);

const resetCode = stringRule(
  {},
  () => undefined,
  value => value.replace(/[\s-]/g, ''),
);

export class SignUpDto {
  @Field(email) email!: string;
  @Field(newPassword) password!: string;
  @Field(name) displayName!: string;
  @Field(oneOf(LANGUAGES)) language!: Language;
  @Field(optional(name)) phoneName?: string;
}

export class SignInDto {
  @Field(email) email!: string;
  @Field(currentPassword) password!: string;
  @Field(optional(name)) phoneName?: string;
}

/** Proves that the account's owner, not only their phone, is asking. */
export class PasswordDto {
  @Field(currentPassword) password!: string;
}

export class EmailChangeDto extends PasswordDto {
  @Field(email) email!: string;
}

export class PasswordChangeDto extends PasswordDto {
  @Field(newPassword) newPassword!: string;
}

export class ResetRequestDto {
  @Field(email) email!: string;
}

export class ResetConfirmDto {
  @Field(email) email!: string;
  @Field(resetCode) code!: string;
  @Field(newPassword) password!: string;
}

export class MeChangesDto {
  @Field(optional(name)) displayName?: string;
  @Field(optional(oneOf(LANGUAGES))) language?: Language;
  /** Categories left out stay as they were. */
  @Field(optional(notificationChoices))
  notifications?: Partial<NotificationChoices>;
}
