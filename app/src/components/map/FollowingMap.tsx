import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import type {
  MapCircle,
  MapLine,
  MapMarker,
  MapViewProps,
} from '../../device/map';
import type { ChildFace } from '../../hooks/useWatches';
import { colors, sizes, translucent } from '../../styles/theme';
import { ChildMarker } from '../child/ChildMarker';
import { IconButton } from '../IconButton';
import type { Covered } from './MapPage';
import { useFollowingCamera, type Followed } from './useFollowingCamera';

const RING_COLORS = {
  fresh: colors.primary,
  stale: colors.stale,
  sos: colors.danger,
};

export interface FollowingMapProps extends Pick<MapViewProps, 'onTiles'> {
  covered: Covered;
}

interface Props
  extends FollowingMapProps, Pick<MapViewProps, 'markers' | 'circles'> {
  child: ChildFace;
  position: Followed;
  state: keyof typeof RING_COLORS;
  trail: Omit<MapLine, 'id'>;
}

/** A map that follows a child's pin, with its accuracy ring and the trail behind it. */
export function FollowingMap({
  child,
  position,
  state,
  trail,
  markers = [],
  circles = [],
  covered,
  onTiles,
}: Props) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const freeHeight =
    useWindowDimensions().height - covered.top - covered.bottom;
  const camera = useFollowingCamera(position, freeHeight);
  const name = child.childName;
  const place = { id: child.id, lat: position.lat, lng: position.lng };
  const pin: MapMarker = {
    ...place,
    anchor: 'bottom',
    view: <ChildMarker child={child} state={state} />,
  };
  const accuracyRing: MapCircle = {
    ...place,
    radiusM: position.accuracyM,
    fill: translucent(RING_COLORS[state], 0.2),
  };
  const points = trail.points.map(({ lat, lng }) => ({ lat, lng }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        accessibilityLabel={t('home.map', { name })}
        focus={camera.focus}
        covered={covered}
        markers={[...markers, pin]}
        circles={[...circles, accuracyRing]}
        lines={points.length > 1 ? [{ ...trail, id: 'trail', points }] : []}
        onPan={camera.pan}
        onTiles={onTiles}
      />
      {camera.panned && (
        <View style={[styles.corner, { bottom: covered.bottom }]}>
          <IconButton
            variant="floating"
            icon="crosshair"
            label={t('home.recentre', { name })}
            onPress={camera.recentre}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: sizes.floatingMargin },
});
