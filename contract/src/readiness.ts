import type { IsoTime } from './time';

/** Why a member could not call a watch back. */
export type CallObstacle = 'no_contact' | 'voice_off' | 'not_synced';

export interface CallReadiness {
  watchId: string;
  childName: string;
  contactId: string | null;
  obstacle: CallObstacle | null;
}

/** What an SOS would do for one emergency contact, as their phones last reported it. */
export interface SosReadiness {
  userId: string;
  displayName: string;
  phoneRegistered: boolean;
  notificationsAllowed: boolean;
  ringsWhenSilenced: boolean;
  /** Unopened for so long that the phone may stop its pushes. */
  appUnused: boolean;
  calls: CallReadiness[];
}

export const isReadyForSos = (contact: SosReadiness) =>
  contact.notificationsAllowed &&
  !contact.appUnused &&
  contact.calls.every(call => !call.obstacle);

export interface PracticeRecipient {
  userId: string;
  displayName: string;
  confirmedAt: IsoTime | null;
}

/** A practice SOS. It is no `Alert`, and names no child, so nothing can take it for a real one. */
export interface SosPractice {
  id: string;
  familyId: string;
  startedAt: IsoTime;
  /** Null once that account is deleted. */
  startedByName: string | null;
  /** Until when the app asks for a confirmation. A real SOS brings it forward. */
  endsAt: IsoTime;
  recipients: PracticeRecipient[];
}
