import type { Language, PushText } from '@mitaine/contract';
import type { Letter } from '../mail/letter';

/** The first word says that it is a practice, however short a lock screen cuts it. No child is named. */
export const practicePush = (language: Language, by: string): PushText =>
  ({
    fr: {
      title: 'EXERCICE\u00A0: test du SOS',
      message: `Ce n’est qu’un test, lancé par ${by}. Ouvrez Mitaine pour en confirmer la réception.`,
    },
    en: {
      title: 'PRACTICE: SOS test',
      message: `This is only a test, started by ${by}. Open Mitaine to confirm that you got it.`,
    },
  })[language];

const DIFFERENCE = {
  fr: 'Un vrai SOS porte le prénom de l’enfant, et se répète tant que personne ne le prend en charge.',
  en: 'A real SOS names the child, and repeats while nobody has acknowledged it.',
};

export function practiceMail(language: Language, by: string): Letter {
  const { title, message } = practicePush(language, by);
  return { language, title, paragraphs: [message, DIFFERENCE[language]] };
}
