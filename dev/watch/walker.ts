import { SECOND, type Fix } from '@mitaine/contract';
import { toLatLng, type GridPoint } from '../plateau/grid';
import { PLACES, type PlaceName } from '../plateau/places';
import { routeBetween, type Route } from '../plateau/routes';
import { measure } from './gps';

const METRES_PER_SECOND = 1.2;

/** A child on the Plateau's streets. Time is handed in, so the same one walks live and in the past. */
export class Walker {
  private point: GridPoint;
  private place: PlaceName | null;
  private walk?: { to: PlaceName; route: Route; doneM: number };

  constructor(start: PlaceName) {
    this.place = start;
    this.point = PLACES[start];
  }

  get at(): PlaceName | null {
    return this.place;
  }

  get destination(): PlaceName | null {
    return this.walk?.to ?? null;
  }

  get moving(): boolean {
    return this.walk !== undefined;
  }

  leaveFor(to: PlaceName): void {
    if (to === this.place) return;
    this.walk = { to, route: routeBetween(this.point, PLACES[to]), doneM: 0 };
    this.place = null;
  }

  stop(): void {
    this.walk = undefined;
  }

  advance(elapsedMs: number): void {
    const { walk } = this;
    if (!walk) return;
    walk.doneM += (METRES_PER_SECOND * elapsedMs) / SECOND;
    this.point = walk.route.pointAt(walk.doneM);
    if (walk.doneM >= walk.route.lengthM) {
      this.place = walk.to;
      this.stop();
    }
  }

  fix(atMs: number): Fix {
    const indoors = this.place === 'home' || this.place === 'school';
    return measure(toLatLng(this.point), indoors, atMs);
  }
}
