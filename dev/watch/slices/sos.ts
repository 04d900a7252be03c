import type { IsoTime } from '@mitaine/contract';

export interface SosSlice {
  state: {
    /** The press that the face is showing. */
    pressedAt: IsoTime | null;
    /** The server has it. */
    sent: boolean;
    acknowledgedBy: string | null;
  };
  action: { type: 'press' } | { type: 'dismiss' };
}
