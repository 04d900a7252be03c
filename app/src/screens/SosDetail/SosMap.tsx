import { distanceM, isFresh } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  FollowingMap,
  type FollowingMapProps,
} from '../../components/map/FollowingMap';
import type { MapMarker } from '../../device/map';
import type { ChildFace } from '../../hooks/useWatches';
import type { Sighting } from '../../services/api/alerts';
import { colors, radius, space } from '../../styles/theme';

interface Props extends FollowingMapProps {
  child: ChildFace;
  /** Where the button was pressed, if the watch knew. */
  origin: Sighting | null;
  sightings: Sighting[];
  latest: Sighting;
  now: number;
}

export function SosMap({
  child,
  origin,
  sightings,
  latest,
  now,
  ...map
}: Props) {
  const { t } = useTranslation();
  const fresh = isFresh(Date.parse(latest.recordedAt), now);
  const markers: MapMarker[] = [];
  // Any nearer, the child may not have moved, and the pin would hide the label.
  if (
    origin &&
    distanceM(origin, latest) > origin.accuracyM + latest.accuracyM
  ) {
    markers.push({
      id: 'origin',
      lat: origin.lat,
      lng: origin.lng,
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
  return (
    <FollowingMap
      {...map}
      child={child}
      position={{ ...latest, id: latest.recordedAt, watchId: child.id }}
      state={fresh ? 'sos' : 'stale'}
      trail={{ points: sightings, color: colors.danger, dashed: true }}
      markers={markers}
    />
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
