import { de, type AlertDetails, type Language } from '@mitaine/contract';

/** All that a push or a mail may say of an alert. */
export interface AlertWords extends AlertDetails {
  childName: string;
  /** On the watch's clock: "at 14:05", or "on January 5 at 14:05". */
  when: string;
}

export type AlertTexts = Record<
  Language,
  (words: AlertWords) => { title: string; message: string }
>;

export const sosTexts: AlertTexts = {
  fr: ({ childName, when }) => ({
    title: `SOS ${de(childName)}`,
    message: `${childName} a appuyé sur le bouton SOS ${when}.`,
  }),
  en: ({ childName, when }) => ({
    title: `SOS from ${childName}`,
    message: `${childName} pressed the SOS button ${when}.`,
  }),
};

export const zoneEnterTexts: AlertTexts = {
  fr: ({ childName, zoneName, when }) => ({
    title: `${childName}\u00A0: arrivée à ${zoneName}`,
    message: `Entrée dans la zone ${when}.`,
  }),
  en: ({ childName, zoneName, when }) => ({
    title: `${childName} arrived at ${zoneName}`,
    message: `Entered the zone ${when}.`,
  }),
};

export const zoneExitTexts: AlertTexts = {
  fr: ({ childName, zoneName, when }) => ({
    title: `${childName} a quitté ${zoneName}`,
    message: `Sortie de la zone ${when}.`,
  }),
  en: ({ childName, zoneName, when }) => ({
    title: `${childName} left ${zoneName}`,
    message: `Left the zone ${when}.`,
  }),
};

export const lowBatteryTexts: AlertTexts = {
  fr: ({ childName, battery }) => ({
    title: `Montre ${de(childName)}\u00A0: pile à ${battery}\u00A0%`,
    message: 'Rechargez la montre dès que possible.',
  }),
  en: ({ childName, battery }) => ({
    title: `${childName}’s battery is at ${battery}%`,
    message: 'Charge the watch as soon as you can.',
  }),
};
