import { displaced, SECOND, type LatLng } from '@mitaine/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import type { MapFocus, MapViewProps } from '../map';

/** Google reports no failure: tiles that have not come by then are taken to have failed. */
const TILES_WITHIN_MS = 12 * SECOND;
const CAMERA_MOVE_MS = 400;
const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const DASHES = [8, 8];

const coordinateOf = ({ lat, lng }: LatLng) => ({
  latitude: lat,
  longitude: lng,
});

function regionOf(focus: MapFocus) {
  const corner = displaced(focus, focus.radiusM, focus.radiusM);
  return {
    ...coordinateOf(focus),
    latitudeDelta: 2 * (corner.lat - focus.lat),
    longitudeDelta: 2 * (corner.lng - focus.lng),
  };
}

export function GoogleMap({
  focus,
  covered = { top: 0, bottom: 0 },
  markers,
  circles,
  lines,
  accessibilityLabel,
  onPress,
  onPan,
  onTiles,
}: MapViewProps) {
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => regionOf(focus));
  const [ready, setReady] = useState(false);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    if (ready) map.current?.animateToRegion(regionOf(focus), CAMERA_MOVE_MS);
  }, [ready, focus, covered.top, covered.bottom]);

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
      initialRegion={initialRegion}
      // Android has no map to pad until it is ready.
      mapPadding={ready ? { ...covered, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      // Its buttons would hand the child's position to Google's own app.
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
      onMapLoaded={() => setLoaded(true)}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onPan?.()}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action === 'marker-press') return;
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {circles?.map(circle => (
        <Circle
          key={circle.id}
          center={coordinateOf(circle)}
          radius={circle.radiusM}
          fillColor={circle.fill}
          strokeColor={circle.stroke ?? 'transparent'}
          strokeWidth={circle.stroke ? 2 : 0}
        />
      ))}
      {lines?.map(line => (
        <Polyline
          key={line.id}
          coordinates={line.points.map(coordinateOf)}
          strokeColor={line.color}
          strokeWidth={4}
          lineDashPattern={line.dashed ? DASHES : undefined}
        />
      ))}
      {markers?.map((marker, index) => (
        <Marker
          key={marker.id}
          coordinate={coordinateOf(marker)}
          anchor={ANCHORS[marker.anchor]}
          zIndex={index}
          onPress={marker.onPress}
        >
          {marker.view}
        </Marker>
      ))}
    </MapView>
  );
}
