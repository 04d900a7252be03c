/** A setting as firmware stores it. Commands can cross on the way, so an older one never replaces a newer. */
export class KeptSetting<State> {
  value: State;
  private revision = 0;

  constructor(private readonly factoryValue: State) {
    this.value = factoryValue;
  }

  readonly take = (payload: State & { revision: number }): void => {
    if (payload.revision < this.revision) return;
    this.revision = payload.revision;
    this.value = payload;
  };

  wipe(): void {
    this.revision = 0;
    this.value = this.factoryValue;
  }
}
