import { de } from '@mitaine/contract';
import type { AlertTexts } from '../alerts/alerts.texts';

export const notArrivedTexts: AlertTexts = {
  fr: ({ childName, zoneName, when, noRecentPosition }) =>
    noRecentPosition
      ? {
          title: `${childName}\u00A0: arrivée à ${zoneName} non confirmée`,
          message: `Arrivée prévue ${when}. La montre n’a envoyé aucune position récente.`,
        }
      : {
          title: `${childName} n’est pas encore à ${zoneName}`,
          message: `Arrivée prévue ${when}. La montre se trouve ailleurs.`,
        },
  en: ({ childName, zoneName, when, noRecentPosition }) =>
    noRecentPosition
      ? {
          title: `${childName}’s arrival at ${zoneName} is not confirmed`,
          message: `Expected ${when}. The watch has sent no recent position.`,
        }
      : {
          title: `${childName} has not arrived at ${zoneName}`,
          message: `Expected ${when}. The watch is somewhere else.`,
        },
};

export const arrivedTexts: AlertTexts = {
  fr: ({ childName, zoneName, when }) => ({
    title: `Arrivée ${de(childName)} à ${zoneName} confirmée`,
    message: `La montre était dans la zone ${when}.`,
  }),
  en: ({ childName, zoneName, when }) => ({
    title: `${childName} made it to ${zoneName}`,
    message: `The watch was in the zone ${when}.`,
  }),
};
