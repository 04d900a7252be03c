import { isPlaced, isUsable, type Position } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChildMarker } from '../../components/child/ChildMarker';
import { RecentreButton } from '../../components/child/RecentreButton';
import { useFollowingCamera } from '../../components/child/useFollowingCamera';
import { zoneCircle, zoneLabel } from '../../components/zone/shapes';
import { useDevice } from '../../contexts/DeviceContext';
import type { MapCircle, MapMarker, MapViewProps } from '../../device/map';
import { useOpenSos } from '../../hooks/useAlerts';
import { useFollow } from '../../hooks/useFollow';
import type { Child } from '../../hooks/useWatches';
import { useZones } from '../../hooks/useZones';
import { colors, translucent } from '../../styles/theme';

interface Props extends Required<Pick<MapViewProps, 'covered' | 'onTiles'>> {
  child: Child;
  position: Position;
  fresh: boolean;
}

export function HomeMap({ child, position, fresh, covered, onTiles }: Props) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const camera = useFollowingCamera(position);
  const zones = useZones(child.familyId)
    .records.filter(isPlaced)
    .filter(zone => zone.enabled);
  const inSos = useOpenSos().some(sos => sos.watchId === child.id);
  const whenFresh = inSos ? 'sos' : 'fresh';
  const point = { lat: position.lat, lng: position.lng };
  const followed = useFollow(child)?.trail.filter(isUsable) ?? [];
  const trail = {
    id: 'trail',
    points: followed.map(({ lat, lng }) => ({ lat, lng })),
    color: inSos ? colors.danger : colors.accent,
  };

  const marker: MapMarker = {
    ...point,
    id: child.id,
    anchor: 'bottom',
    view: <ChildMarker child={child} state={fresh ? whenFresh : 'stale'} />,
  };
  const accuracyRing: MapCircle = {
    ...point,
    id: child.id,
    radiusM: position.accuracyM,
    fill: translucent(fresh ? colors.primary : colors.stale, 0.2),
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        accessibilityLabel={t('home.map', { name: child.childName })}
        focus={camera.focus}
        covered={covered}
        markers={[...zones.map(zone => zoneLabel(zone, point)), marker]}
        circles={[...zones.map(zoneCircle), accuracyRing]}
        lines={trail.points.length > 1 ? [trail] : []}
        onPan={camera.pan}
        onTiles={onTiles}
      />
      {camera.panned && (
        <RecentreButton
          name={child.childName}
          bottom={covered.bottom}
          onPress={camera.recentre}
        />
      )}
    </View>
  );
}
