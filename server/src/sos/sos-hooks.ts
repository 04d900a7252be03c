import { Injectable } from '@nestjs/common';

export interface RaisedSos {
  alertId: string;
  watchId: string;
  familyId: string;
}

type Hook = (sos: RaisedSos) => Promise<unknown>;

/** What other features do about an SOS. It runs in a job of its own, so it cannot delay the pushes. */
@Injectable()
export class SosHooks {
  private readonly hooks: Hook[] = [];

  /**
   * Call it from a constructor. The hook runs in a transaction, once
   * `lastSosAt` is set, and must be harmless to repeat.
   */
  afterSos(hook: Hook): void {
    this.hooks.push(hook);
  }

  async run(sos: RaisedSos): Promise<void> {
    for (const hook of this.hooks) await hook(sos);
  }
}
