import { de, type Language, type PushText } from '@mitaine/contract';
import { sosTexts, type AlertWords } from '../alerts/alerts.texts';
import type { Letter } from '../mail/letter';
import { firstName } from '../push/push';

interface Acknowledged {
  byName: string;
  childName: string;
  /** The child has pressed again since, and nobody has acknowledged that. */
  hasNewer: boolean;
}

export const acknowledgedPush = (
  language: Language,
  { byName, childName, hasNewer }: Acknowledged,
): PushText =>
  ({
    fr: {
      title: `${firstName(byName)} s’occupe du SOS ${de(childName)}`,
      message: hasNewer
        ? 'Un SOS plus récent attend toujours une réponse.'
        : 'Les rappels sont arrêtés.',
    },
    en: {
      title: `${firstName(byName)} acknowledged ${childName}’s SOS`,
      message: hasNewer
        ? 'A newer SOS is still waiting for an answer.'
        : 'The reminders have stopped.',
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
