import type { CallMedia, Language, PushText } from '@mitaine/contract';

type Wording = Record<
  Language,
  (childName: string, media: CallMedia) => PushText
>;

export const RINGING: Wording = {
  fr: (name, media) => ({
    title: `${name} vous appelle`,
    message: `Appel ${media === 'video' ? 'vidéo' : 'vocal'}. Touchez pour répondre.`,
  }),
  en: (name, media) => ({
    title: `${name} is calling`,
    message: `${media === 'video' ? 'Video' : 'Voice'} call. Tap to answer.`,
  }),
};

export const MISSED: Wording = {
  fr: (name, media) => ({
    title: media === 'video' ? 'Appel vidéo manqué' : 'Appel manqué',
    message: `${name} a essayé de vous joindre.`,
  }),
  en: (name, media) => ({
    title: media === 'video' ? 'Missed video call' : 'Missed call',
    message: `${name} tried to reach you.`,
  }),
};
