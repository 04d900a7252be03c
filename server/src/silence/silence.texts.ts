import { de } from '@mitaine/contract';
import type { AlertTexts } from '../alerts/alerts.texts';

const sentences = (...all: (string | false | undefined)[]) =>
  all.filter(Boolean).join(' ');

export const silentTexts: AlertTexts = {
  fr: ({ childName, when, zoneName, noRecentPosition, battery }) => ({
    title: `Aucun signal de la montre ${de(childName)}`,
    message: sentences(
      `Dernier signal ${when}.`,
      !noRecentPosition &&
        `Dernier lieu\u00A0: ${zoneName ?? 'hors des zones de sécurité'}.`,
      battery !== undefined && `Pile à ${battery}\u00A0%.`,
    ),
  }),
  en: ({ childName, when, zoneName, noRecentPosition, battery }) => ({
    title: `No signal from ${childName}’s watch`,
    message: sentences(
      `Last signal ${when}.`,
      !noRecentPosition &&
        `Last place: ${zoneName ?? 'outside the safe zones'}.`,
      battery !== undefined && `Battery at ${battery}%.`,
    ),
  }),
};

export const backTexts: AlertTexts = {
  fr: ({ childName, when }) => ({
    title: `La montre ${de(childName)} répond de nouveau`,
    message: `Signal rétabli ${when}.`,
  }),
  en: ({ childName, when }) => ({
    title: `${childName}’s watch is back`,
    message: `The signal returned ${when}.`,
  }),
};
