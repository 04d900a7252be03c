/** Runs work in this process one at a time, in order. One that outlasts `patienceMs` lets the next start. */
export class SingleFile {
  private free: Promise<void> = Promise.resolve();

  constructor(private readonly patienceMs: number) {}

  async run<T>(work: () => Promise<T>): Promise<T> {
    const turn = this.free;
    let release!: () => void;
    this.free = new Promise(resolve => (release = resolve));
    await turn;
    const overdue = setTimeout(release, this.patienceMs);
    try {
      return await work();
    } finally {
      clearTimeout(overdue);
      release();
    }
  }
}
