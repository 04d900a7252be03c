import { displaced, SECOND } from '@mitaine/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapFocus, MapViewProps } from '../map';
import { coordinateOf, MapShapes } from './MapShapes';

/** Google reports no failure: tiles that have not come by then are taken to have failed. */
const TILES_WITHIN_MS = 12 * SECOND;
const CAMERA_MOVE_MS = 400;
/** Android throws when asked to fit a region into a map with no room left. */
const MOST_COVERED = 0.85;

function regionOf(focus: MapFocus) {
  const corner = displaced(focus, focus.radiusM, focus.radiusM);
  return {
    ...coordinateOf(focus),
    latitudeDelta: 2 * (corner.lat - focus.lat),
    longitudeDelta: 2 * (corner.lng - focus.lng),
  };
}

function paddingOf(height: number, { top, bottom } = { top: 0, bottom: 0 }) {
  const room = height * MOST_COVERED;
  const share = top + bottom > room ? room / (top + bottom) : 1;
  return { top: Math.floor(top * share), bottom: Math.floor(bottom * share) };
}

function ShownMap({
  focus,
  covered,
  accessibilityLabel,
  onPress,
  onPan,
  onTiles,
  ...shapes
}: MapViewProps) {
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(focus));
  const [hasMap, setHasMap] = useState(false);
  const [height, setHeight] = useState(0);
  const [loaded, setLoaded] = useState(false);
  const ready = hasMap && height > 0;
  const { top, bottom } = paddingOf(height, covered);

  useEffect(() => {
    if (!ready) return;
    // A command overtakes the props of the same render, and the fit needs the padding.
    const frame = requestAnimationFrame(() =>
      map.current?.animateToRegion(regionOf(focus), CAMERA_MOVE_MS),
    );
    return () => cancelAnimationFrame(frame);
  }, [ready, focus, top, bottom]);

  const report = useEffectEvent((state: 'loaded' | 'failed') =>
    onTiles?.(state),
  );
  useEffect(() => {
    if (loaded) return void report('loaded');
    const timer = setTimeout(() => report('failed'), TILES_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [loaded]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      // The library follows the phone's dark mode, whatever the app's theme.
      userInterfaceStyle="light"
      initialRegion={initialRegion}
      // Android has no map to pad until it is ready.
      mapPadding={ready ? { top, bottom, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      // Its buttons would hand the child's position to Google's own app.
      toolbarEnabled={false}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onMapReady={() => setHasMap(true)}
      onMapLoaded={() => setLoaded(true)}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onPan?.()}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action === 'marker-press') return;
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
      // A tap on a school's or a park's own label is not reported as a press.
      onPoiClick={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      <MapShapes {...shapes} />
    </MapView>
  );
}

export function GoogleMap(props: MapViewProps) {
  // Android rebuilds a map that comes back into view from the shapes that it left
  // with, so a marker that was removed meanwhile would return.
  const isKept = useIsFocused() || Platform.OS === 'ios';
  return isKept ? <ShownMap {...props} /> : null;
}
