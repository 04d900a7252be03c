import type { Access } from './families';
import type { IsoTime } from './time';

/** What a family's log can record. */
export const ACTIVITY_ACTIONS = [
  'location_viewed',
  'fix_requested',
  'follow_started',
  'follow_stopped',
  'watch_rung',
  'sync_retried',
  'sos_acknowledged',
  'practice_started',
  'practice_confirmed',
  'watch_paired',
  'invite_sent',
  'invite_changed',
  'invite_cancelled',
  'setting_changed',
  'member_joined',
  'member_changed',
  'member_promoted',
  'member_demoted',
  'member_removed',
  'member_left',
  'access_ended',
  'watch_unpaired',
] as const;
export type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];

export type ChangeVerb =
  'added' | 'changed' | 'enabled' | 'disabled' | 'removed';

/** Never a person's name, an address or coordinates: those must go when their owner does. */
export interface ActivityDetails extends Partial<Access> {
  /** What was written, as its route names it: `zones`, `alarms`, `watches`… */
  setting?: string;
  verb?: ChangeVerb;
  /** The names of the fields that a change sent, without their values. */
  fields?: string[];
  /** What the zone was called then. */
  zoneName?: string;
  /** In that hour, the history was read too. */
  history?: boolean;
}

export interface Activity {
  id: string;
  action: ActivityAction;
  /** Who did it. Null when the server did. */
  userId: string | null;
  userName: string | null;
  /** To whom it was done. */
  memberId: string | null;
  memberName: string | null;
  watchId: string | null;
  childName: string | null;
  details: ActivityDetails;
  createdAt: IsoTime;
}
