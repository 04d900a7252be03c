import type { Position } from '@mitaine/contract';
import { useState } from 'react';
import type { MapFocus } from '../../device/map';

export type Followed = Pick<
  Position,
  'id' | 'watchId' | 'lat' | 'lng' | 'accuracyM'
>;

const NEIGHBOURHOOD_M = 350;
const ROOM_AROUND_RING = 1.3;

function following(position: Followed) {
  const { lat, lng, accuracyM } = position;
  const focus: MapFocus = {
    lat,
    lng,
    radiusM: Math.max(NEIGHBOURHOOD_M, accuracyM * ROOM_AROUND_RING),
  };
  return { position, focus, panned: false };
}

/** Follows each fix until the user pans, and again once they re-centre or pick another child. */
export function useFollowingCamera(position: Followed) {
  const [camera, setCamera] = useState(() => following(position));
  const isAnotherChild = position.watchId !== camera.position.watchId;
  const hasMoved = position.id !== camera.position.id;
  if (isAnotherChild || (hasMoved && !camera.panned))
    setCamera(following(position));

  return {
    focus: camera.focus,
    panned: camera.panned,
    pan: () =>
      setCamera(last => (last.panned ? last : { ...last, panned: true })),
    recentre: () => setCamera(following(position)),
  };
}
