import { de, type Language, type PushText } from '@mitaine/contract';
import { sosTexts, type AlertWords } from '../alerts/alerts.texts';
import type { Letter } from '../mail/letter';

export const acknowledgedPush = (
  language: Language,
  byName: string,
  childName: string,
): PushText =>
  ({
    fr: {
      title: `${byName} s’occupe du SOS ${de(childName)}`,
      message: 'Les rappels sont arrêtés.',
    },
    en: {
      title: `${byName} acknowledged ${childName}’s SOS`,
      message: 'The reminders have stopped.',
    },
  })[language];

const ADVICE = {
  fr: [
    'Ouvrez Mitaine pour voir sa position et prendre le SOS en charge.',
    'Le 911 n’a pas été appelé. En cas de danger, composez-le vous-même.',
  ],
  en: [
    'Open Mitaine to see the position and acknowledge the SOS.',
    '911 has not been called. If there is danger, call it yourself.',
  ],
};

export function sosMail(language: Language, words: AlertWords): Letter {
  const { title, message } = sosTexts[language](words);
  return { language, title, paragraphs: [message, ...ADVICE[language]] };
}
