import { distanceM, type LatLng, type Stop } from '@mitaine/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useDevice } from '../../contexts/DeviceContext';
import type { MapFocus, MapMarker } from '../../device/map';
import type { ShownDay } from '../../services/api/history';
import { colors, radius, space } from '../../styles/theme';
import { StopNumber } from './StopNumber';

const CLOSE_UP_M = 150;
const ROOM_AROUND_ROUTE = 1.2;
const SAME_PLACE_M = 60;

function focusOn(points: LatLng[]): MapFocus {
  const middle = (axis: keyof LatLng) => {
    const values = points.map(point => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  };
  const centre = { lat: middle('lat'), lng: middle('lng') };
  const reachM = Math.max(...points.map(point => distanceM(centre, point)));
  return {
    ...centre,
    radiusM: Math.max(CLOSE_UP_M, reachM * ROOM_AROUND_ROUTE),
  };
}

const firstStopAt = (place: LatLng, stops: Stop[]) =>
  stops.find(stop => distanceM(stop, place) < SAME_PLACE_M);

interface Props {
  history: ShownDay;
  blank: boolean;
  chosenId?: string;
  onChoose: (stopId?: string) => void;
}

export function DayMap({
  history: { route, stops },
  blank,
  chosenId,
  onChoose,
}: Props) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const chosen = stops.find(({ id }) => id === chosenId);

  // By value, so that a refetch leaves the camera where the user moved it.
  const { lat, lng, radiusM } = focusOn(
    chosen ? [chosen] : [...stops, ...route.flatMap(({ points }) => points)],
  );
  const focus = useMemo(() => ({ lat, lng, radiusM }), [lat, lng, radiusM]);

  const markers = stops.flatMap((stop): MapMarker[] => {
    const visits = stops.filter(other => firstStopAt(other, stops) === stop);
    if (visits.length === 0) return [];
    const view = (
      <StopNumber
        numbers={visits.map(visit => stops.indexOf(visit) + 1)}
        chosen={visits.some(visit => visit === chosen)}
      />
    );
    return [
      {
        id: stop.id,
        lat: stop.lat,
        lng: stop.lng,
        anchor: 'center',
        view,
        onPress: () => onChoose(stop.id),
      },
    ];
  });

  return (
    <View style={styles.map}>
      <MapView
        accessibilityLabel={t('history.map')}
        focus={focus}
        markers={blank ? [] : markers}
        lines={(blank ? [] : route).map(({ points, silent }, index) => ({
          id: String(index),
          points,
          dashed: silent,
          color: silent ? colors.stale : colors.accent,
        }))}
      />
      {chosen && (
        <View style={styles.corner}>
          <IconButton
            variant="floating"
            icon="maximize"
            label={t('history.wholeDay')}
            onPress={() => onChoose()}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 0.9,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
    overflow: 'hidden',
  },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
});
