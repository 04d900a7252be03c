import type { AlertType, Right } from '@mitaine/contract';
import {
  lowBatteryTexts,
  sosTexts,
  zoneEnterTexts,
  zoneExitTexts,
  type AlertTexts,
} from './alerts.texts';

interface AlertKind {
  /** Who has it in their feed. Its position takes `seeLocation`, or `alsoLocatedBy`. */
  seenBy: Right;
  alsoLocatedBy?: Right;
  pushedTo: Right;
  texts: AlertTexts;
}

export const ALERT_KINDS: Record<AlertType, AlertKind> = {
  sos: {
    seenBy: 'belong',
    alsoLocatedBy: 'receiveSos',
    pushedTo: 'receiveSos',
    texts: sosTexts,
  },
  zone_enter: {
    seenBy: 'seeLocation',
    pushedTo: 'seeLocation',
    texts: zoneEnterTexts,
  },
  zone_exit: {
    seenBy: 'seeLocation',
    pushedTo: 'seeLocation',
    texts: zoneExitTexts,
  },
  low_battery: {
    seenBy: 'belong',
    pushedTo: 'seeLocation',
    texts: lowBatteryTexts,
  },
};
