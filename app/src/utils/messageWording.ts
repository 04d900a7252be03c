import type { Me, Message } from '@mitaine/contract';
import type { TFunction } from 'i18next';

/** "0:08" or "1:00". */
export function clipLength(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** A message in words, whatever its kind. */
export function gistOf(t: TFunction, message: Message): string {
  const { kind, body, durationS, callMedia, senderType } = message;
  if (callMedia) {
    const outcome = senderType === 'watch' ? 'missedCall' : 'unansweredCall';
    return t(`messages.${outcome}.${callMedia}`);
  }
  if (kind === 'voice') {
    return t('messages.kinds.voice', { length: clipLength(durationS ?? 0) });
  }
  return body ?? t('messages.kinds.photo');
}

/** "Family", or whose it is for someone who has several. */
export function groupName(t: TFunction, me: Me, familyId: string): string {
  const family = me.memberships.find(one => one.familyId === familyId);
  return me.memberships.length > 1
    ? t('messages.groupOf', { name: family?.familyName ?? '' })
    : t('messages.group');
}
