export interface RadioSlice {
  state: {
    coverage: boolean;
    /** The link is open and the server has accepted the hello. */
    connected: boolean;
    /** Frames that the server has not answered yet. */
    backlog: number;
  };
  action: { type: 'setCoverage'; coverage: boolean };
}
