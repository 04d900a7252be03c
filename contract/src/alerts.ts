import { LIMITS } from './limits';
import type { IsoTime } from './time';
import { Field } from './validation/dto';
import { integer, optional, spelled, uuid } from './validation/rules';

export const ALERT_TYPES = [
  'sos',
  'zone_enter',
  'zone_exit',
  'low_battery',
  'not_arrived',
  'watch_silent',
] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

/** What only some types of alert have, as it was at the time. Never coordinates. */
export interface AlertDetails {
  zoneName?: string;
  battery?: number;
  /** Nothing says where the child was at that time. */
  noRecentPosition?: boolean;
  /** The SOS came with no good position, so it has the last known one. */
  lastKnown?: boolean;
  /** How many emergency contacts the SOS went to. */
  alertedCount?: number;
}

export interface Alert extends AlertDetails {
  id: string;
  familyId: string;
  watchId: string;
  childName: string;
  type: AlertType;
  zoneId: string | null;
  /** These four are null when there is no position, or none that this member may see. */
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  positionAt: IsoTime | null;
  /** The deciding fix's time, the press, the time expected or the last sign of life. */
  occurredAt: IsoTime;
  createdAt: IsoTime;
  /** When the child did arrive, or the silent watch came back. */
  resolvedAt?: IsoTime;
  acknowledgedAt: IsoTime | null;
  /** These two are null again once that account is deleted. */
  acknowledgedBy: string | null;
  acknowledgedByName: string | null;
}

export class FeedPageDto {
  @Field(optional(uuid)) before?: string;
  @Field(optional(spelled(integer(1, 200)))) limit?: number;
}

/** What the bell and the SOS banner show to one member. */
export interface AlertSummary {
  unread: number;
  /** Each watch's newest SOS, if nobody has acknowledged it. */
  openSos: Alert[];
}

/**
 * When the 30 minutes of an SOS begin: at the press, or about when it arrived
 * if the watch had no coverage then.
 */
export function sosStartMs(
  alert: Record<'occurredAt' | 'createdAt', IsoTime | Date>,
): number {
  const arrivedMs = new Date(alert.createdAt).getTime();
  const pressedMs = Math.min(new Date(alert.occurredAt).getTime(), arrivedMs);
  return Math.max(pressedMs, arrivedMs - LIMITS.fixAheadMs);
}

export const isDuringSos = (startMs: number, timeMs: number) =>
  timeMs >= startMs && timeMs < startMs + LIMITS.sosWindowMs;
