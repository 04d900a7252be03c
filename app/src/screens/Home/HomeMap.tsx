import { isPlaced, isUsable, type Position } from '@mitaine/contract';
import {
  FollowingMap,
  type FollowingMapProps,
} from '../../components/map/FollowingMap';
import { zoneCircle, zoneLabel } from '../../components/zone/shapes';
import { useFollow } from '../../hooks/useFollow';
import type { Child } from '../../hooks/useWatches';
import { useZones } from '../../hooks/useZones';
import { colors } from '../../styles/theme';

interface Props extends FollowingMapProps {
  child: Child;
  position: Position;
  fresh: boolean;
  inSos: boolean;
}

export function HomeMap({ child, position, fresh, inSos, ...map }: Props) {
  const zones = useZones(child.familyId)
    .records.filter(isPlaced)
    .filter(zone => zone.enabled);
  const whenFresh = inSos ? 'sos' : 'fresh';
  const followed = useFollow(child)?.trail.filter(isUsable) ?? [];
  return (
    <FollowingMap
      {...map}
      child={child}
      position={position}
      state={fresh ? whenFresh : 'stale'}
      trail={{ points: followed, color: inSos ? colors.danger : colors.accent }}
      markers={zones.map(zone => zoneLabel(zone, position))}
      circles={zones.map(zoneCircle)}
    />
  );
}
