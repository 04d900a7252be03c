import {
  MINUTE,
  nextAlarm,
  type AlarmEntry,
  type SettingStates,
} from '@mitaine/contract';
import type { CommandHandlers, Feature } from '../feature';
import { KeptSetting } from '../kept-setting';
import type { AlarmsSlice } from '../slices/settings';
import type { LocalClock } from './clock';

const RINGS_FOR_MS = MINUTE;

export class Alarms implements Feature<'alarms'> {
  private readonly kept = new KeptSetting<SettingStates['alarms']>({
    alarms: [],
  });
  private checkedAt = Date.now();
  private ringing: AlarmEntry[] = [];
  private ringsUntil = 0;
  readonly commands: CommandHandlers = { alarms: this.kept.take };

  constructor(private readonly clock: LocalClock) {}

  state(): AlarmsSlice['state'] {
    return {
      alarms: this.kept.value.alarms,
      ringing: Date.now() < this.ringsUntil ? this.ringing : [],
    };
  }

  act(): void {
    this.ringing = [];
  }

  tick(): void {
    const now = Date.now();
    const due = this.kept.value.alarms.filter(alarm => {
      const next = nextAlarm([alarm], this.clock.state(), this.checkedAt);
      return next && next.at <= now;
    });
    this.checkedAt = now;
    if (due.length === 0) return;
    this.ringing = due;
    this.ringsUntil = now + RINGS_FOR_MS;
  }

  wipe(): void {
    this.kept.wipe();
    this.ringing = [];
  }
}
