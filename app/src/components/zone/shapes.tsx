import {
  displaced,
  distanceM,
  type LatLng,
  type Circle,
  type PlacedZone,
} from '@mitaine/contract';
import { StyleSheet, View } from 'react-native';
import type { MapCircle, MapMarker } from '../../device/map';
import {
  colors,
  radius,
  space,
  translucent,
  textGrowth,
} from '../../styles/theme';
import { AppText } from '../AppText';

export const zoneCircle = (zone: Circle & { id: string }): MapCircle => ({
  id: zone.id,
  lat: zone.lat,
  lng: zone.lng,
  radiusM: zone.radiusM,
  fill: translucent(colors.accentBright, 0.18),
  stroke: colors.accent,
});

/** The child's pin rises from its point, and would hide a name just above it. */
const pinCoversTop = (zone: PlacedZone, child: LatLng) =>
  distanceM(zone, child) < 2 * zone.radiusM &&
  child.lat > displaced(zone, -zone.radiusM / 2, 0).lat;

/** The zone's name, on the edge of its circle. */
export const zoneLabel = (zone: PlacedZone, child: LatLng): MapMarker => ({
  ...displaced(
    zone,
    pinCoversTop(zone, child) ? -zone.radiusM : zone.radiusM,
    0,
  ),
  id: `zone:${zone.id}`,
  anchor: 'center',
  view: (
    <View style={styles.label}>
      <AppText
        variant="chip"
        color="onColor"
        numberOfLines={1}
        maxFontSizeMultiplier={textGrowth.bar}
      >
        {zone.name}
      </AppText>
    </View>
  ),
});

const styles = StyleSheet.create({
  label: {
    maxWidth: 160,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
