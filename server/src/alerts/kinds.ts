import {
  LIMITS,
  type AlertType,
  type NotificationCategory,
  type PushTone,
  type Right,
} from '@mitaine/contract';
import { arrivedTexts, notArrivedTexts } from '../arrivals/arrivals.texts';
import { isNight } from '../silence/silence-rule';
import { backTexts, silentTexts } from '../silence/silence.texts';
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
  /** The push that says that it is over. With the same collapse key, it takes the first one's place. */
  followUp?: Pick<AlertKind, 'manner' | 'texts'>;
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
  not_arrived: {
    seenBy: 'seeLocation',
    pushedTo: 'seeLocation',
    category: 'notArrived',
    manner: ({ id }) => ({ tone: 'alert', collapseKey: id }),
    texts: notArrivedTexts,
    followUp: {
      manner: ({ id }) => ({ tone: 'alert', collapseKey: id }),
      texts: arrivedTexts,
    },
  },
  watch_silent: {
    seenBy: 'seeLocation',
    pushedTo: 'seeLocation',
    category: 'watchSilent',
    manner: ({ id, zoneId, createdAt, timeZone }) => ({
      tone: zoneId && isNight(createdAt, timeZone) ? 'silent' : 'alert',
      collapseKey: id,
    }),
    texts: silentTexts,
    followUp: {
      manner: ({ id }) => ({ tone: 'silent', collapseKey: id }),
      texts: backTexts,
    },
  },
  low_battery: {
    seenBy: 'belong',
    pushedTo: 'seeLocation',
    category: 'lowBattery',
    manner: () => ({ tone: 'notice' }),
    texts: lowBatteryTexts,
  },
};
