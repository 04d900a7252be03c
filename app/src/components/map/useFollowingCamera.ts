import type { Position } from '@mitaine/contract';
import { useState } from 'react';
import type { MapFocus } from '../../device/map';

export type Followed = Pick<
  Position,
  'id' | 'watchId' | 'lat' | 'lng' | 'accuracyM'
>;

const NEIGHBOURHOOD_M = { least: 100, most: 350 };
/** Any further out, streets lose their names. */
const METRES_PER_POINT = 2;
const ROOM_AROUND_RING = 1.3;

function following(position: Followed, freeHeight: number) {
  const { lat, lng, accuracyM } = position;
  const { least, most } = NEIGHBOURHOOD_M;
  const aroundM = Math.min(most, (freeHeight / 2) * METRES_PER_POINT);
  const focus: MapFocus = {
    lat,
    lng,
    radiusM: Math.max(least, aroundM, accuracyM * ROOM_AROUND_RING),
  };
  return { position, freeHeight, focus, panned: false };
}

/** Follows each fix until the user pans, and again once they re-centre or pick another child. */
export function useFollowingCamera(position: Followed, freeHeight: number) {
  const follow = () => following(position, freeHeight);
  const [camera, setCamera] = useState(follow);
  const isAnotherChild = position.watchId !== camera.position.watchId;
  const isOutdated =
    position.id !== camera.position.id || freeHeight !== camera.freeHeight;
  if (isAnotherChild || (isOutdated && !camera.panned)) setCamera(follow());

  return {
    focus: camera.focus,
    panned: camera.panned,
    pan: () =>
      setCamera(last => (last.panned ? last : { ...last, panned: true })),
    recentre: () => setCamera(follow()),
  };
}
