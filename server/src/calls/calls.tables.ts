import type {
  CallEnding,
  CallMedia,
  CallSession,
  CallSide,
} from '@mitaine/contract';
import type { Generated, Selectable } from 'kysely';

export interface CallTables {
  /** A watch has at most one with no `endedAt`. */
  calls: {
    id: Generated<string>;
    familyId: string;
    userId: string;
    watchId: string;
    /** The phone that is on the call. Null while all of the member's phones ring. */
    signInId: string | null;
    initiator: CallSide;
    media: CallMedia;
    state: Generated<CallSession['state']>;
    ending: CallEnding | null;
    startedAt: Date;
    answeredAt: Date | null;
    endedAt: Date | null;
    userHeardAt: Date | null;
    watchHeardAt: Date | null;
  };
}

export type CallRow = Selectable<CallTables['calls']>;
