import type { CallEnding, CallMedia } from '@mitaine/contract';
import type { Facing } from '../../device/calls';
import type { Refused } from './requests';

export type CallStage =
  | 'incoming'
  | 'preparing'
  | 'ringing'
  | 'connecting'
  | 'active'
  | 'reconnecting'
  | 'over';

export type CallOutcome =
  | 'ended'
  | 'unavailable'
  | 'declined'
  | 'busy'
  | 'inClass'
  | 'notAllowed'
  | 'lost'
  | 'offline'
  | 'microphone'
  | 'elsewhere'
  | 'failed';

/** What the screen shows of a call. */
export interface CallView {
  stage: CallStage;
  /** Null for a call that is over when there is nothing to say of it. */
  outcome: CallOutcome | null;
  answeredAt: string | null;
  muted: boolean;
  speaker: boolean;
  facing: Facing;
  ownVideo: string | null;
  theirVideo: string | null;
  minimized: boolean;
}

export const firstView = (stage: CallStage, media: CallMedia): CallView => ({
  stage,
  outcome: null,
  answeredAt: null,
  muted: false,
  speaker: media === 'video',
  facing: 'user',
  ownVideo: null,
  theirVideo: null,
  minimized: false,
});

export const OUTCOME_OF_ENDING: Record<CallEnding, CallOutcome> = {
  hung_up: 'ended',
  cancelled: 'ended',
  lost: 'lost',
  not_allowed: 'notAllowed',
  no_answer: 'unavailable',
  declined: 'declined',
};

const OUTCOME_OF_REFUSAL: Partial<Record<Refused['code'], CallOutcome>> = {
  watch_busy: 'busy',
  in_class: 'inClass',
  forbidden: 'notAllowed',
  not_found: 'notAllowed',
  offline: 'offline',
};

export const outcomeOfRefusal = ({ code }: Refused) =>
  OUTCOME_OF_REFUSAL[code] ?? 'failed';
