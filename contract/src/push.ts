import { LIMITS } from './limits';
import { Field, isRecord } from './validation/dto';
import { flag, oneOf, optional, rule, stringRule } from './validation/rules';

export const PLATFORMS = ['ios', 'android'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

/** How a push makes itself known. Each is also the id of an Android channel. */
export const PUSH_TONES = ['sos', 'call', 'alert', 'notice', 'silent'] as const;
export type PushTone = (typeof PUSH_TONES)[number];

/** The sound files that the app's build holds. Other tones use the phone's own. */
export const PUSH_SOUNDS = { sos: 'sos.wav', call: 'call.wav' } as const;

/** What a push is about. It passes through Apple or Google, so it holds only ids. */
export interface PushData {
  type: string;
  familyId: string;
  watchId?: string;
  alertId?: string;
  threadId?: string;
  callId?: string;
}

export interface PushText {
  title: string;
  message: string;
}

/** What a user can turn off. An SOS or a call has no category, so it always comes. */
export const NOTIFICATION_CATEGORIES = [
  'zoneEnter',
  'zoneExit',
  'notArrived',
  'watchSilent',
  'lowBattery',
  'messages',
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];
export type NotificationChoices = Record<NotificationCategory, boolean>;

const forEachCategory = <T>(value: T) =>
  Object.fromEntries(
    NOTIFICATION_CATEGORIES.map(category => [category, value]),
  ) as Record<NotificationCategory, T>;

export const DEFAULT_NOTIFICATIONS = forEachCategory(true);

/** Some categories, each on or off. */
export const notificationChoices = rule(
  { type: 'object', properties: forEachCategory(flag.schema) },
  value =>
    isRecord(value) &&
    Object.entries(value).every(
      ([category, isOn]) =>
        Object.hasOwn(DEFAULT_NOTIFICATIONS, category) && !flag.check(isOn),
    )
      ? undefined
      : 'invalid',
);

const pushToken = stringRule({ maxLength: LIMITS.pushTokenLength }, value => {
  if (value.length > LIMITS.pushTokenLength) return 'too_long';
  return /^[!-~]+$/.test(value) ? undefined : 'invalid';
});

export class PushTokenDto {
  @Field(pushToken) token!: string;
  @Field(oneOf(PLATFORMS)) platform!: PhonePlatform;
  /** Whether the phone will show an SOS. Taken as true when left out. */
  @Field(optional(flag)) allowed?: boolean;
  /** Whether an SOS sounds through silence and Do Not Disturb. Taken as false when left out. */
  @Field(optional(flag)) ringsWhenSilenced?: boolean;
}
