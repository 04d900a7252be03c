import type { Message } from '@mitaine/contract';
import type { Generated } from 'kysely';
import type { MediaFormat } from '../media/formats';

export interface MessageTables {
  threads: {
    id: Generated<string>;
    familyId: string;
    userId: string | null;
    watchId: string | null;
    lastSequence: Generated<number>;
  };
  messages: {
    threadId: string;
    sequence: number;
    id: string;
    /** The id that the sender chose, by which a resend is known. */
    givenId: string;
    /** Null when the thread's watch sent it. */
    userId: string | null;
    kind: Message['kind'];
    body: Buffer | null;
    mediaFormat: MediaFormat | null;
    durationS: number | null;
    width: number | null;
    height: number | null;
    callMedia: Message['callMedia'];
    delivered: boolean;
    createdAt: Date;
  };
  messageMedia: {
    threadId: string;
    sequence: number;
    content: Buffer;
  };
  readMarks: {
    familyId: string;
    userId: string;
    threadId: string;
    readThrough: number;
  };
}
