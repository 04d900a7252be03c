import type { PlaceName } from '../../plateau/places';

export interface MovementSlice {
  state: {
    /** The place where the child stands, or null on the way or in between. */
    at: PlaceName | null;
    walkingTo: PlaceName | null;
  };
  action: { type: 'walkTo'; place: PlaceName } | { type: 'stop' };
}
