import {
  LIMITS,
  type AlertType,
  type NotificationCategory,
  type PushTone,
  type Right,
} from '@mitaine/contract';
import type { AlertRow } from './alerts.tables';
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
  /** The preference that turns its push off, if one does. */
  category?: NotificationCategory;
  manner: (alert: AlertRow) => { tone: PushTone; collapseKey?: string };
  texts: AlertTexts;
}

const CROSSING: Omit<AlertKind, 'texts'> = {
  seenBy: 'seeLocation',
  pushedTo: 'seeLocation',
  manner: ({ createdAt, occurredAt, watchId, zoneId }) =>
    createdAt.getTime() - occurredAt.getTime() > LIMITS.lateAlertMs
      ? { tone: 'silent', collapseKey: `late:${watchId}:${zoneId}` }
      : { tone: 'alert' },
};

/** All that differs from one type of alert to another. */
export const ALERT_KINDS: Record<AlertType, AlertKind> = {
  sos: {
    seenBy: 'belong',
    alsoLocatedBy: 'receiveSos',
    pushedTo: 'receiveSos',
    // However long the relay is down, one push for each phone waits for it.
    manner: ({ watchId }) => ({ tone: 'sos', collapseKey: `sos:${watchId}` }),
    texts: sosTexts,
  },
  zone_enter: { ...CROSSING, category: 'zoneEnter', texts: zoneEnterTexts },
  zone_exit: { ...CROSSING, category: 'zoneExit', texts: zoneExitTexts },
  low_battery: {
    seenBy: 'belong',
    pushedTo: 'seeLocation',
    category: 'lowBattery',
    manner: () => ({ tone: 'notice' }),
    texts: lowBatteryTexts,
  },
};
