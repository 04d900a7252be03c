/** Runs at the real pace, like PostgreSQL's, from wherever a test has moved it. */
export class MovableClock {
  offsetMs = 0;

  now() {
    return new Date(Date.now() + this.offsetMs);
  }

  /** The time so long ago, in ISO 8601. */
  ago(ms) {
    return new Date(this.now().getTime() - ms).toISOString();
  }
}
