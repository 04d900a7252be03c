import type { Language } from '@mitaine/contract';
import type { Letter } from '../mail/letter';

export const confirmationMail = (language: Language, url: string): Letter => ({
  language,
  ...{
    fr: {
      title: 'Confirmez votre adresse courriel',
      paragraphs: [
        'C’est à cette adresse que Mitaine vous écrira en cas de SOS ou de mot de passe oublié.',
      ],
      action: { label: 'Confirmer mon adresse', url },
      footnote:
        'Ce compte n’est pas le vôtre? Ne confirmez rien. Si quelqu’un vous a envoyé une invitation à Mitaine, prévenez cette personne.',
    },
    en: {
      title: 'Confirm your email address',
      paragraphs: [
        'This is where Mitaine will write to you about an SOS or a forgotten password.',
      ],
      action: { label: 'Confirm my address', url },
      footnote:
        'Not your account? Don’t confirm it. If someone invited you to Mitaine, let them know.',
    },
  }[language],
});

export const confirmedPage = (language: Language): Letter => ({
  language,
  ...{
    fr: {
      title: 'Adresse confirmée',
      paragraphs: ['Merci! Vous pouvez retourner dans l’application.'],
      action: { label: 'Ouvrir Mitaine', url: 'mitaine://' },
    },
    en: {
      title: 'Address confirmed',
      paragraphs: ['Thank you! You can go back to the app.'],
      action: { label: 'Open Mitaine', url: 'mitaine://' },
    },
  }[language],
});

export const deadLinkPage = (language: Language): Letter => ({
  language,
  ...{
    fr: {
      title: 'Ce lien n’est plus valide',
      paragraphs: ['Demandez-en un nouveau dans les réglages de Mitaine.'],
    },
    en: {
      title: 'This link is no longer valid',
      paragraphs: ['Ask for a new one in Mitaine’s settings.'],
    },
  }[language],
});
