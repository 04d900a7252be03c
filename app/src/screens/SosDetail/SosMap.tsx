import { distanceM, isFresh, type LatLng } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChildMarker } from '../../components/child/ChildMarker';
import { RecentreButton } from '../../components/child/RecentreButton';
import { useFollowingCamera } from '../../components/child/useFollowingCamera';
import { useDevice } from '../../contexts/DeviceContext';
import type { MapMarker, MapViewProps } from '../../device/map';
import type { ChildFace } from '../../hooks/useWatches';
import type { Sighting } from '../../services/api/alerts';
import { colors, radius, space, translucent } from '../../styles/theme';

interface Props extends Required<Pick<MapViewProps, 'covered' | 'onTiles'>> {
  child: ChildFace;
  /** Where the button was pressed, if the watch knew. */
  origin: Sighting | null;
  sightings: Sighting[];
  latest: Sighting;
  now: number;
}

const pointOf = ({ lat, lng }: LatLng) => ({ lat, lng });

export function SosMap({
  child,
  origin,
  sightings,
  latest,
  now,
  ...map
}: Props) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const camera = useFollowingCamera({
    ...latest,
    id: latest.recordedAt,
    watchId: child.id,
  });
  const fresh = isFresh(Date.parse(latest.recordedAt), now);

  const markers: MapMarker[] = [
    {
      ...pointOf(latest),
      id: child.id,
      anchor: 'bottom',
      view: <ChildMarker child={child} state={fresh ? 'sos' : 'stale'} />,
    },
  ];
  // Any nearer, the child may not have moved, and the pin would hide the label.
  if (
    origin &&
    distanceM(origin, latest) > origin.accuracyM + latest.accuracyM
  ) {
    markers.unshift({
      ...pointOf(origin),
      id: 'origin',
      anchor: 'center',
      view: (
        <View style={styles.origin}>
          <AppText variant="tiny" color="onColor" allowFontScaling={false}>
            {t('sos.title')}
          </AppText>
        </View>
      ),
    });
  }
  const accuracyRing = {
    ...pointOf(latest),
    id: child.id,
    radiusM: latest.accuracyM,
    fill: translucent(fresh ? colors.danger : colors.stale, 0.2),
  };
  const trail = {
    id: 'trail',
    points: sightings.map(pointOf),
    color: colors.danger,
    dashed: true,
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        {...map}
        accessibilityLabel={t('home.map', { name: child.childName })}
        focus={camera.focus}
        markers={markers}
        circles={[accuracyRing]}
        lines={sightings.length > 1 ? [trail] : []}
        onPan={camera.pan}
      />
      {camera.panned && (
        <RecentreButton
          name={child.childName}
          bottom={map.covered.bottom}
          onPress={camera.recentre}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
});
