import type { Message } from '@mitaine/contract';

export interface KeptMessage extends Pick<
  Message,
  'id' | 'kind' | 'body' | 'mediaPath' | 'durationS'
> {
  /** The member who wrote it, or to whom the child did. */
  userId: string;
  state: 'unread' | 'read' | 'sending' | 'sent' | 'refused';
}

export type Saying =
  { kind: 'text'; body: string } | { kind: 'voice' | 'photo' };

export interface MessagesSlice {
  state: {
    /** The contacts who are members, and whoever else has written. */
    people: { userId: string; name: string }[];
    /** The latest, oldest first. */
    messages: KeptMessage[];
    /** With which the face fetches a `mediaPath`. */
    authorization: string;
  };
  action:
    ({ type: 'send'; to: string } & Saying) | { type: 'read'; from: string };
}
