import type { Language } from '@mitaine/contract';
import {
  de,
  sosTexts,
  type AlertTexts,
  type AlertWords,
} from '../alerts/alerts.texts';
import type { Letter } from '../mail/letter';

export const acknowledgedTexts = (byName: string): AlertTexts => ({
  fr: ({ childName }) => ({
    title: `${byName} s’occupe ${de(childName)}`,
    message: 'L’alerte est prise en charge. Les rappels sont arrêtés.',
  }),
  en: ({ childName }) => ({
    title: `${byName} is responding to ${childName}`,
    message: 'The alert was acknowledged. The reminders have stopped.',
  }),
});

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
