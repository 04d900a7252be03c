import type {
  CallMedia,
  CallSession,
  CallSignal,
  HangUpDto,
} from '@mitaine/contract';

export interface CallsSlice {
  state: {
    /** The call that rings or is active. */
    call: CallSession | null;
    /** The page that lends its microphone and camera. Set only by the child's own dialling or answering. */
    pageId: string | null;
    /** What the phone has signalled, for that page to read. */
    signals: CallSignal[];
    /** Whether the last call that the child placed reached nobody. */
    unanswered: boolean;
  };
  action:
    | { type: 'dial'; to: string; media: CallMedia; pageId: string }
    | { type: 'answer'; pageId: string }
    | { type: 'signal'; signal: CallSignal }
    | { type: 'hangUp'; ending?: HangUpDto['ending'] };
}
