import type { CallServerFrames, CallWatchFrames } from './calls';
import type { CommandName, CommandPayloads } from './commands';
import type { FieldErrors } from './errors';
import { latitude, longitude } from './geometry';
import type {
  MessageFrame,
  WatchMessageDto,
  WatchReceiptDto,
} from './messages';
import { imei } from './pairing';
import { FIX_SOURCES, type Fix, type FixSource } from './positions';
import type { IsoTime } from './time';
import { Field } from './validation/dto';
import {
  decimal,
  instant,
  integer,
  nullable,
  oneOf,
  optional,
  text,
} from './validation/rules';

export const LINK_PATH = '/watch';
/** The same link, opened ahead of any crowd. For a watch that holds an SOS. */
export const SOS_LINK_PATH = `${LINK_PATH}?sos`;

const batteryPercent = integer(0, 100);

export class HelloDto {
  @Field(imei) imei!: string;
  @Field(text(1024)) secret!: string;
}

export class FixDto implements Fix {
  @Field(latitude) lat!: number;
  @Field(longitude) lng!: number;
  @Field(decimal(0, 1_000_000)) accuracyM!: number;
  @Field(oneOf(FIX_SOURCES)) source!: FixSource;
  @Field(instant) recordedAt!: IsoTime;
}

export class PositionFrameDto extends FixDto {
  @Field(optional(nullable(batteryPercent))) battery?: number | null;
}

export class StatusFrameDto {
  @Field(batteryPercent) battery!: number;
}

export class CommandAckDto {
  @Field(text(64)) commandId!: string;
}

/** The fields of each frame that a watch sends, beside its `id` and `type`. */
export interface WatchFrames extends CallWatchFrames {
  hello: HelloDto;
  position: PositionFrameDto;
  status: StatusFrameDto;
  /** It has no DTO: no fault in its fields refuses it. */
  sos: { pressedAt: IsoTime; position?: Fix };
  'command.ack': CommandAckDto;
  'message.send': Omit<WatchMessageDto, 'id'>;
  'message.delivered': WatchReceiptDto;
  'pairing.open': object;
}
export type WatchFrameType = keyof WatchFrames;

/** Why a frame was refused, and whether the watch should send it again. */
export const FRAME_ERRORS = {
  malformed_frame: { retry: false },
  unknown_type: { retry: false },
  invalid_frame: { retry: false },
  hello_required: { retry: true },
  bad_credentials: { retry: false },
  not_paired: { retry: false },
  unknown_recipient: { retry: false },
  null_island: { retry: false },
  fix_in_future: { retry: false },
  fix_too_old: { retry: false },
  call_not_allowed: { retry: false },
  watch_busy: { retry: false },
  wrong_call_state: { retry: false },
  rate_limited: { retry: true },
  server_error: { retry: true },
} as const;
export type FrameErrorCode = keyof typeof FRAME_ERRORS;

export interface AckFrame {
  type: 'ack';
  id: string;
}

export interface HelloAckFrame extends AckFrame {
  serverTime: IsoTime;
  pairingId: string | null;
}

export interface ErrorFrame {
  type: 'error';
  /** Null when the frame had no readable id. */
  id: string | null;
  code: FrameErrorCode;
  retry: boolean;
  fields?: FieldErrors;
}

export type CommandFrame = {
  [Name in CommandName]: {
    type: 'command';
    id: string;
    name: Name;
    payload: CommandPayloads[Name];
  };
}[CommandName];

/** Each frame that the server sends, by its `type`. */
export interface ServerFrames extends CallServerFrames {
  ack: AckFrame | HelloAckFrame;
  error: ErrorFrame;
  'message.new': MessageFrame;
  command: CommandFrame;
}
export type ServerFrame = ServerFrames[keyof ServerFrames];
