import { LIMITS, MINUTE, type Language } from '@mitaine/contract';
import type { Letter } from '../mail/letter';

const minutes = LIMITS.resetCodeLifeMs / MINUTE;

export const resetMail = (language: Language, code: string): Letter => ({
  language,
  code,
  ...{
    fr: {
      title: 'Votre code pour changer de mot de passe',
      paragraphs: [
        `Saisissez ce code dans Mitaine. Il sert une seule fois et expire dans ${minutes} minutes.`,
      ],
      footnote:
        'Vous n’avez rien demandé? Ignorez ce courriel\u00A0: votre mot de passe reste le même.',
    },
    en: {
      title: 'Your code to reset your password',
      paragraphs: [
        `Enter this code in Mitaine. It works once and expires in ${minutes} minutes.`,
      ],
      footnote:
        'Didn’t ask for it? Ignore this email: your password stays the same.',
    },
  }[language],
});
