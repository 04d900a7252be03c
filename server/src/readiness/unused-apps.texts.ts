import type { Language } from '@mitaine/contract';
import type { Letter } from '../mail/letter';

const REMINDER = {
  fr: {
    title: 'Ouvrez Mitaine pour continuer à recevoir les SOS',
    paragraphs: [
      'Vous êtes un contact d’urgence, et vous n’avez pas ouvert Mitaine depuis deux mois. Votre téléphone pourrait bientôt mettre l’application en veille\u00A0: un SOS n’arriverait alors que par courriel.',
      'Il suffit de l’ouvrir un instant.',
    ],
    footnote:
      'Pour ne plus avoir à y penser, désactivez la suspension des applications inutilisées sur Android, ou leur déchargement sur iPhone.',
  },
  en: {
    title: 'Open Mitaine to keep getting SOS alerts',
    paragraphs: [
      'You are an emergency contact, and you have not opened Mitaine for two months. Your phone may soon put the app to sleep, and an SOS would then come by email only.',
      'Opening it for a moment is enough.',
    ],
    footnote:
      'To settle it for good, turn off “Pause app activity if unused” on Android, or “Offload Unused Apps” on iPhone.',
  },
};

export const reminderMail = (language: Language): Letter => ({
  language,
  ...REMINDER[language],
});
