import { MINUTE, type Fix } from '@mitaine/contract';
import type { PlaceName } from '../../plateau/places';
import type { Feature } from '../feature';
import { reportIntervalMs } from '../gps';
import type { MovementSlice } from '../slices/movement';
import { Walker } from '../walker';

/** A walk that someone asked for runs this many times faster than life, fixes included. */
const FAST_FORWARD = 20;
const REST_MS = 12 * MINUTE;

const NEXT_ON_THE_ROUND: Record<PlaceName, PlaceName> = {
  home: 'school',
  school: 'park',
  park: 'home',
};

export class Movement implements Feature<'movement'> {
  private readonly walker: Walker;
  private speed = 1;
  private restLeftMs = 0;

  constructor(
    start: PlaceName,
    private readonly roams: boolean,
  ) {
    this.walker = new Walker(start);
  }

  get reportEveryMs(): number {
    return reportIntervalMs(this.walker.moving) / this.speed;
  }

  fix(): Fix {
    return this.walker.fix(Date.now());
  }

  state(): MovementSlice['state'] {
    return { at: this.walker.at, walkingTo: this.walker.destination };
  }

  act(action: MovementSlice['action']): void {
    if (action.type === 'walkTo') this.walker.leaveFor(action.place);
    else this.walker.stop();
    this.speed = this.walker.moving ? FAST_FORWARD : 1;
    this.restLeftMs = REST_MS;
  }

  tick(elapsedMs: number): void {
    this.walker.advance(elapsedMs * this.speed);
    if (this.walker.moving) return;

    this.speed = 1;
    this.restLeftMs -= elapsedMs;
    if (this.roams && this.restLeftMs <= 0) {
      this.walker.leaveFor(NEXT_ON_THE_ROUND[this.walker.at ?? 'park']);
      this.restLeftMs = REST_MS;
    }
  }
}
