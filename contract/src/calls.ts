import { LIMITS } from './limits';
import type { IsoTime } from './time';
import { Field } from './validation/dto';
import {
  integer,
  oneOf,
  optional,
  stringRule,
  text,
  uuid,
} from './validation/rules';

export const CALL_MEDIA = ['voice', 'video'] as const;
export type CallMedia = (typeof CALL_MEDIA)[number];

export type CallSide = 'user' | 'watch';

/** Why a call is over, and the state in which that leaves it. */
export const CALL_ENDINGS = {
  hung_up: 'ended',
  lost: 'ended',
  not_allowed: 'ended',
  no_answer: 'missed',
  cancelled: 'missed',
  declined: 'rejected',
} as const;
export type CallEnding = keyof typeof CALL_ENDINGS;

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export interface CallSession {
  id: string;
  familyId: string;
  watchId: string;
  userId: string;
  initiator: CallSide;
  media: CallMedia;
  /** The name under which the call's media goes through the relay. */
  channel: string;
  state: 'ringing' | 'active' | (typeof CALL_ENDINGS)[CallEnding];
  startedAt: IsoTime;
  answeredAt: IsoTime | null;
  endedAt: IsoTime | null;
  ending: CallEnding | null;
  /** Empty unless the call is active. */
  iceServers: IceServer[];
}

/** Whether a contact may call the watch, or be called by it, in this way. */
export const allowsCall = (
  contact: { allowVoice: boolean; allowVideo: boolean } | undefined,
  media: CallMedia,
) => Boolean(media === 'video' ? contact?.allowVideo : contact?.allowVoice);

const media = oneOf(CALL_MEDIA);

export class CallWatchDto {
  @Field(uuid) watchId!: string;
  @Field(media) media!: CallMedia;
}

export class CallMemberDto {
  @Field(uuid) to!: string;
  @Field(media) media!: CallMedia;
}

export class CallRefDto {
  @Field(uuid) callId!: string;
}

export class HangUpDto extends CallRefDto {
  /** Set when the media failed, and nobody chose to hang up. */
  @Field(optional(oneOf(['lost']))) ending?: 'lost';
}

// Not trimmed: a description without its last line break cannot be parsed.
const sdp = stringRule(
  { maxLength: LIMITS.sdpLength },
  value => (value.length > LIMITS.sdpLength ? 'too_long' : undefined),
  value => value,
);

const SIGNAL_KINDS = ['offer', 'answer', 'candidate'] as const;

export class CallSignalDto extends CallRefDto {
  /** The phone numbers its offers. An answer or a candidate repeats the number of its offer. */
  @Field(integer(1, 1_000_000)) round!: number;
  @Field(oneOf(SIGNAL_KINDS)) kind!: (typeof SIGNAL_KINDS)[number];
  /** A session description, or one candidate's line. */
  @Field(sdp) sdp!: string;
  @Field(optional(text(32))) sdpMid?: string;
}
export type CallSignal = Omit<CallSignalDto, 'callId'>;

/** What the server tells both parties: as events to the phone, and as frames to the watch. */
export interface CallEvents {
  'call.ring': CallSession;
  'call.accept': CallSession;
  /** Asks for a `call.alive`, and renews the relay's credentials. */
  'call.check': CallSession;
  'call.end': CallSession;
  'call.signal': CallSignalDto;
}
export type CallNews = Exclude<keyof CallEvents, 'call.signal'>;

export type CallServerFrames = {
  [Type in CallNews]: { type: Type; call: CallSession };
} & { 'call.signal': { type: 'call.signal' } & CallSignalDto };

export interface CallWatchFrames {
  'call.ring': CallMemberDto;
  'call.accept': CallRefDto;
  'call.alive': CallRefDto;
  'call.end': HangUpDto;
  'call.signal': CallSignalDto;
}

/** The events whose answer a phone waits for: each one's body, and what acknowledges it. */
export interface CallRequests {
  'call.ring': [CallWatchDto, CallSession];
  'call.accept': [CallRefDto, CallSession];
  'call.alive': [CallRefDto, CallSession];
  'call.signal': [CallSignalDto, CallRefDto];
}
