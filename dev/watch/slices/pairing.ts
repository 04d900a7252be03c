import type { IsoTime } from '@mitaine/contract';

export interface PairingSlice {
  state: {
    paired: boolean;
    /** When the window that a tap on Pair opened will close. It may be past. */
    openUntil: IsoTime | null;
  };
  /** A tap on Pair. */
  action: { type: 'open' };
}
