import { Injectable } from '@nestjs/common';
import type { Member } from './member';

type Moment = 'beforeLeave' | 'afterChange';
type Hook = (member: Member) => Promise<unknown>;

/** Lets other modules act inside the transaction that changes a membership. */
@Injectable()
export class MemberHooks {
  private readonly hooks: Record<Moment, Hook[]> = {
    beforeLeave: [],
    afterChange: [],
  };

  /**
   * Runs while the membership's row, and all that cascades from it, is still
   * there. One whose access has ended is already missing from `members()`.
   */
  beforeLeave(hook: Hook): void {
    this.hooks.beforeLeave.push(hook);
  }

  /** Runs with the member as they now are, once they have joined or their rights have changed. */
  afterChange(hook: Hook): void {
    this.hooks.afterChange.push(hook);
  }

  async run(moment: Moment, member: Member): Promise<void> {
    for (const hook of this.hooks[moment]) await hook(member);
  }
}
