export interface PurgeTables {
  /** The nights whose purge has been queued. */
  purges: { night: Date };
}
