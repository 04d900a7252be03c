import {
  DEFAULT_NOTIFICATIONS,
  may,
  type Language,
  type NotificationCategory,
  type NotificationChoices,
  type PushData,
  type PushText,
  type PushTone,
  type Right,
} from '@mitaine/contract';
import type { Member } from '../families/member';
import type { Phone } from './push-gateway';

/** What a feature wants to tell some members of `data.familyId`. */
export interface Push {
  to: { right: Right; only?: readonly string[]; except?: string };
  data: PushData;
  /** First names and a zone's name at most: no coordinates, address or message text. */
  text: (language: Language) => PushText;
  tone: PushTone;
  /** Without one, no preference stops the push. */
  category?: NotificationCategory;
  /** A later push with the same key replaces this one, in the queue and on the phone. */
  collapseKey?: string;
  /** How long it is worth delivering. */
  lifeMs?: number;
  /** Goes to those who are members now, even if they no longer are when it is sent. */
  outlivesFamily?: boolean;
}

/** One phone of one member of one family. */
export interface MemberPhone extends Member, Phone {
  language: Language;
  notifications: Partial<NotificationChoices>;
}

export type PhonesByFamily = Map<string, MemberPhone[]>;

export function isMeantFor({ to, category }: Push, phone: MemberPhone) {
  return (
    may(phone, to.right) &&
    phone.userId !== to.except &&
    (!to.only || to.only.includes(phone.userId)) &&
    (!category ||
      (phone.notifications[category] ?? DEFAULT_NOTIFICATIONS[category]))
  );
}

/** As much of a member's name as a push may hold. */
export const firstName = (displayName: string) =>
  displayName.replace(/ .*/, '');
