import {
  currentClass,
  LIMITS,
  type ClassPlan,
  type IsoTime,
} from '@mitaine/contract';
import type { CommandHandlers, Feature } from '../feature';
import { KeptSetting } from '../kept-setting';
import type { ClassModeSlice } from '../slices/settings';
import type { LocalClock } from './clock';

export class ClassMode implements Feature<'classMode'> {
  private readonly plan = new KeptSetting<ClassPlan>({
    enabled: false,
    windows: [],
    daysOff: [],
  });
  private liftedUntil: IsoTime | null = null;
  readonly commands: CommandHandlers = { classMode: this.plan.take };

  constructor(private readonly clock: LocalClock) {}

  get inClass(): boolean {
    return this.state().until !== null;
  }

  state(): ClassModeSlice['state'] {
    const period = currentClass(
      this.plan.value,
      this.clock.state(),
      Date.now(),
      this.liftedUntil,
    );
    return { until: period?.end ?? null };
  }

  /** The watch lifts class mode by itself at an SOS, since it may have no link. */
  lift(): void {
    this.liftedUntil = new Date(Date.now() + LIMITS.sosWindowMs).toISOString();
  }

  wipe(): void {
    this.plan.wipe();
    this.liftedUntil = null;
  }
}
