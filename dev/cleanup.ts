/** What must be undone when something ends, undone in reverse. */
export class Cleanup {
  private readonly steps: (() => unknown)[] = [];

  add(step: () => unknown): void {
    this.steps.push(step);
  }

  /** Has a resource closed at the end, and returns it. */
  own<Resource extends { close(): unknown }>(resource: Resource): Resource {
    this.add(() => resource.close());
    return resource;
  }

  /** A step that fails keeps no other from running. */
  async run(): Promise<void> {
    try {
      await this.steps.pop()?.();
    } finally {
      if (this.steps.length > 0) await this.run();
    }
  }
}
