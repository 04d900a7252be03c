import type { Alert } from './alerts';
import type { CallEvents } from './calls';
import type { CommandOutcome } from './commands';
import type { Message, MessageStateChange } from './messages';
import type { Position } from './positions';
import type { WatchStatus } from './watches';
import type { ZoneState } from './zones';

/** The lists of a family that another member, or the server, can change. */
export const FAMILY_SUBJECTS = [
  // Each is also the last part of that list's path.
  'invites',
  'members',
  'watches',
  'threads',
  'follow',
  'sos-test',
  'zones',
  'contacts',
  'class-schedules',
  'days-off',
  'alarms',
  'arrivals',
  'sync',
] as const;
export type FamilySubject = (typeof FAMILY_SUBJECTS)[number];

/** What the server tells a phone. Events are hints: a phone that reconnects refetches. */
export interface ServerEvents extends CallEvents {
  'position.new': Position;
  /** A fix of the 30 minutes after an SOS, for SOS detail alone. */
  'sos.position': Position;
  'alert.new': Alert;
  /** An SOS was acknowledged, or another alert resolved. */
  'alert.changed': Alert;
  /** This user read the family's alerts, perhaps on another phone. */
  'alerts.read': { familyId: string };
  /** Only the fields that changed. */
  'watch.status': Partial<WatchStatus> & { watchId: string };
  'zone.crossed': ZoneState & { familyId: string };
  /** A command was acknowledged, or has failed. */
  'command.ack': CommandOutcome;
  'message.new': Message;
  'message.state': MessageStateChange;
  /** This user has read a thread up to there, perhaps on another phone. */
  'thread.read': Pick<Message, 'familyId' | 'threadId' | 'sequence'>;
  /** This user's profile changed, or their address was confirmed. */
  'account.changed': { userId: string };
  'family.changed': { familyId: string; subject: FamilySubject };
  /** This user's place in the family changed, or an account in it was deleted: drop what is cached of it, and refetch. */
  'rights.changed': { familyId: string };
}

/** The same events in the shape that Socket.IO's types take. */
export type ServerEventListeners = {
  [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void;
};
