import type { Language } from '@mitaine/contract';
import type { Letter } from '../mail/letter';

// The old address may have been a typing mistake, so the new one is not named.
const NOTICES = {
  email: {
    fr: {
      title: 'L’adresse de votre compte a changé',
      paragraphs: [
        'Votre compte Mitaine utilise maintenant une autre adresse courriel. Nous ne vous écrirons plus ici.',
      ],
    },
    en: {
      title: 'Your account’s address was changed',
      paragraphs: [
        'Your Mitaine account now uses another email address. We will no longer write to you here.',
      ],
    },
  },
  password: {
    fr: {
      title: 'Votre mot de passe a changé',
      paragraphs: [
        'Vos autres téléphones ont été déconnectés. Reconnectez-les pour qu’ils reçoivent de nouveau les SOS.',
      ],
    },
    en: {
      title: 'Your password was changed',
      paragraphs: [
        'Your other phones were signed out. Sign in on them again so that they receive SOS alerts.',
      ],
    },
  },
};

export type Credential = keyof typeof NOTICES;

export const changeNotice = (
  language: Language,
  credential: Credential,
  supportEmail: string,
): Letter => ({
  language,
  ...NOTICES[credential][language],
  footnote: {
    fr: `Ce n’était pas vous? Écrivez sans tarder à ${supportEmail}.`,
    en: `Wasn’t it you? Write to ${supportEmail} right away.`,
  }[language],
});
