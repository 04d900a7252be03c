import { LIMITS } from './limits';
import type { IsoTime } from './time';
import { Field } from './validation/dto';
import {
  characterCount,
  flag,
  integer,
  oneOf,
  optional,
  spelled,
  stringRule,
  uuid,
  type Rule,
} from './validation/rules';

export const MEDIA_KINDS = ['voice', 'photo'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

const MESSAGE_KINDS = ['text', ...MEDIA_KINDS] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

/** The part of a multipart message that holds the clip or the photo. */
export const MEDIA_FIELD = 'file';

/** The server knows only `sent` and `delivered`. The others are the outbox's. */
export type MessageState = 'queued' | 'sent' | 'delivered' | 'failed';

export interface Message {
  /** The id that its sender gave it, unless another sender had used that one in this thread. */
  id: string;
  familyId: string;
  threadId: string;
  /** Its place in the thread, which is the order in which the server committed them. */
  sequence: number;
  senderType: 'user' | 'watch';
  senderId: string;
  senderName: string;
  /** The sender of a missed call is whoever called. */
  kind: MessageKind | 'missed_call';
  body: string | null;
  /** A path on the server, which takes the reader's credentials. */
  mediaPath: string | null;
  durationS: number | null;
  width: number | null;
  height: number | null;
  callMedia: 'voice' | 'video' | null;
  state: MessageState;
  createdAt: IsoTime;
}

export interface SentMessage extends Message {
  /** When the class that keeps it from the watch ends. */
  heldUntil: IsoTime | null;
}

/** It also holds for the same sender's earlier messages in that thread. */
export type MessageStateChange = Pick<
  Message,
  'id' | 'familyId' | 'threadId' | 'sequence' | 'senderId' | 'state'
>;

export interface Thread {
  id: string;
  familyId: string;
  type: 'child' | 'group';
  watchId: string | null;
  lastMessage: Message | null;
  /** The sequence of the last message that this member has read. */
  readThrough: number;
  unreadCount: number;
}

const MESSAGE_ID = new RegExp(`^[\\w-]{1,${LIMITS.frameIdLength}}$`);

export const messageId = stringRule({ pattern: MESSAGE_ID.source }, value =>
  MESSAGE_ID.test(value) ? undefined : 'invalid',
);

/** Not even trimmed: it comes back as it was typed. */
export const messageText = stringRule(
  { maxLength: LIMITS.messageLength },
  value => {
    if (value.trim() === '') return 'required';
    return characterCount(value) > LIMITS.messageLength
      ? 'message_too_long'
      : undefined;
  },
  value => value,
);

const textOfItsKind: Rule = {
  ...messageText,
  check(value, siblings) {
    if (siblings?.kind === 'text') return messageText.check(value);
    return value === undefined || value === null ? undefined : 'invalid';
  },
};

const sequence = integer(1, 2 ** 31 - 1);

export class MessageDto {
  @Field(messageId) id!: string;
  @Field(oneOf(MESSAGE_KINDS)) kind!: MessageKind;
  @Field(textOfItsKind) body?: string | null;
}

export class SocketMessageDto extends MessageDto {
  @Field(uuid) threadId!: string;
}

export class WatchMessageDto extends MessageDto {
  @Field(uuid) to!: string;
}

export class MessagePageDto {
  @Field(optional(messageId)) before?: string;
  @Field(optional(spelled(integer(1, LIMITS.messagesPerPageMax))))
  limit?: number;
}

/** This phone has the thread's messages up to `sequence`. */
export class ReceiptDto {
  @Field(sequence) sequence!: number;
  @Field(flag) read!: boolean;
}

/** The watch has the thread's messages up to `sequence`, with their media. */
export class WatchReceiptDto {
  @Field(uuid) threadId!: string;
  @Field(sequence) sequence!: number;
}

export interface MessageFrame extends Message {
  type: 'message.new';
}
