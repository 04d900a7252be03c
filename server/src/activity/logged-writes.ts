import {
  isRecord,
  type ActivityAction,
  type ActivityDetails,
  type ChangeVerb,
} from '@mitaine/contract';
import type { ActivityEntry } from './activity-log';

/** A write that has an action of its own, or none, by its subject or its method and subject. */
const ACTIONS: Record<string, ActivityAction | null> = {
  locate: 'fix_requested',
  follow: 'follow_started',
  ring: 'watch_rung',
  sync: 'sync_retried',
  acknowledge: 'sos_acknowledged',
  'sos-test': 'practice_started',
  confirm: 'practice_confirmed',

  // Their services log these: jobs cause them too, or what the path names is gone.
  members: null,
  invites: null,
  resend: null,
  zones: null,
  'DELETE watches': null,

  // Who writes to whom, and what they have read, is not the admins' to know.
  messages: null,
  receipts: null,
  read: null,
};

function verbOf(method: string, sent: Record<string, unknown>): ChangeVerb {
  if (method === 'POST') return 'added';
  if (method === 'DELETE') return 'removed';
  const isOn = sent.enabled ?? sent.classModeEnabled;
  if (isOn === undefined || Object.keys(sent).length > 1) return 'changed';
  return isOn ? 'enabled' : 'disabled';
}

export const changeOf = (
  method: string,
  setting: string,
  sent: Record<string, unknown> = {},
): ActivityDetails => ({
  setting,
  verb: verbOf(method, sent),
  ...(method === 'PATCH' && { fields: Object.keys(sent) }),
});

/** The last part of a route's pattern that is not an id. */
export const subjectOf = (pattern: string) =>
  /([^/]+)(?:\/:\w+)?$/.exec(pattern)?.[1] ?? '';

/** How a write under a family is logged. One that nobody thought of is logged as a change. */
export function entryForWrite(
  method: string,
  subject: string,
  body: unknown,
): Pick<ActivityEntry, 'action' | 'details'> | null {
  const sent = isRecord(body) ? body : {};
  const key = [`${method} ${subject}`, subject].find(one => one in ACTIONS);
  if (key === 'follow' && sent.minutes === 0)
    return { action: 'follow_stopped' };
  if (key) return ACTIONS[key] ? { action: ACTIONS[key] } : null;
  return {
    action: 'setting_changed',
    details: changeOf(method, subject, sent),
  };
}
