import type { LatLng, Zone } from '@mitaine/contract';
import { useFormikContext } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FieldFrame } from '../../components/form/FieldFrame';
import { IconButton } from '../../components/IconButton';
import { zoneCircle } from '../../components/zone/shapes';
import { useDevice } from '../../contexts/DeviceContext';
import type { MapMarker } from '../../device/map';
import { colors, radius, space } from '../../styles/theme';
import { AddressSearch } from './AddressSearch';
import { Arrows } from './Arrows';
import type { LocatedChild } from './useLocatedChild';
import { useZoneCamera } from './useZoneCamera';

const UNDER_SEARCH = { top: 64, bottom: 0 };
/** Holds the search and both tools, and leaves a small phone room for the radius under its circle. */
const LOWEST_MAP = 220;

const pinAt = (centre: LatLng): MapMarker => ({
  ...centre,
  id: 'pin',
  anchor: 'center',
  view: <View style={styles.pin} />,
});

export function PlaceField({ child }: { child: LocatedChild }) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const form = useFormikContext<Pick<Zone, 'lat' | 'lng' | 'radiusM'>>();
  const [showsArrows, setShowsArrows] = useState(false);
  const { lat, lng, radiusM } = form.values;
  const centre = useMemo(
    () => (lat === null || lng === null ? null : { lat, lng }),
    [lat, lng],
  );
  const minHeight = Math.max(LOWEST_MAP, useWindowDimensions().height / 3);
  const focus = useZoneCamera(centre, radiusM);

  const moveTo = (point: LatLng) =>
    void form.setValues(last => ({ ...last, lat: point.lat, lng: point.lng }));
  const advice = t(centre ? 'zones.editor.placed' : 'zones.editor.unplaced');

  return (
    <FieldFrame
      hint={showsArrows ? undefined : advice}
      error={!centre && form.submitCount > 0 ? advice : undefined}
    >
      <View style={[styles.map, { minHeight }]}>
        <View style={styles.tiles}>
          <MapView
            accessibilityLabel={t('zones.editor.map')}
            focus={focus}
            covered={UNDER_SEARCH}
            markers={centre ? [pinAt(centre)] : []}
            circles={
              centre ? [zoneCircle({ ...centre, id: 'zone', radiusM })] : []
            }
            onPress={moveTo}
          />
        </View>
        <View style={styles.tools}>
          {child && (
            <IconButton
              variant="floating"
              icon="crosshair"
              label={t('zones.editor.atChild', { name: child.childName })}
              onPress={() => moveTo(child.lastPosition)}
            />
          )}
          {centre && (
            <IconButton
              variant="floating"
              icon="move"
              label={t('zones.editor.arrows')}
              onPress={() => setShowsArrows(!showsArrows)}
            />
          )}
        </View>
        <AddressSearch
          near={child?.lastPosition ?? centre ?? undefined}
          onChoose={moveTo}
        />
      </View>
      {centre && showsArrows && <Arrows centre={centre} onMove={moveTo} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // It grows with a long list of results.
  map: {
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
    overflow: 'hidden',
  },
  tiles: { position: 'absolute', inset: 0 },
  tools: {
    position: 'absolute',
    right: space.sm,
    bottom: space.xxl,
    gap: space.sm,
  },
  pin: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
});
