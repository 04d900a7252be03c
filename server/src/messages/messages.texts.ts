import type { Language, Message, PushText } from '@mitaine/contract';
import { firstName } from '../push/push';

const TEXTS = {
  fr: {
    group: 'Famille',
    text: 'a envoyé un message.',
    voice: 'a envoyé un message vocal.',
    photo: 'a envoyé une photo.',
  },
  en: {
    group: 'Family',
    text: 'sent a message.',
    voice: 'sent a voice message.',
    photo: 'sent a photo.',
  },
};

/** It passes through Apple or Google, so it gives a first name and nothing of what was said. */
export function messagePushText(
  { kind, senderType, senderName }: Message,
  language: Language,
): PushText {
  const texts = TEXTS[language];
  const fromChild = senderType === 'watch';
  const name = fromChild ? senderName : firstName(senderName);
  return {
    title: fromChild ? senderName : texts.group,
    message: `${name} ${texts[kind === 'missed_call' ? 'text' : kind]}`,
  };
}
