import { SECOND, type LatLng } from '@mitaine/contract';
import { Fragment, useEffect, useRef, type ComponentRef } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import { lengthM } from '../../utils/route';
import type { MapLine, MapMarker, MapViewProps } from '../map';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
/** Once the view has changed, and again once its photo has loaded. */
const REDRAW_AFTER_MS = [50, SECOND];
const DASH_POINTS = 8;
const DASHES_PER_LINE = 20;

export const coordinateOf = ({ lat, lng }: LatLng) => ({
  latitude: lat,
  longitude: lng,
});

/** Android counts dashes in pixels, and iOS in metres on the ground. */
function dashesOf(line: MapLine) {
  const dash =
    Platform.OS === 'ios'
      ? Math.max(1, lengthM([line]) / (2 * DASHES_PER_LINE))
      : PixelRatio.getPixelSizeForLayoutSize(DASH_POINTS);
  return [dash, dash];
}

function Pin({ marker, rank }: { marker: MapMarker; rank: number }) {
  const pin = useRef<ComponentRef<typeof Marker>>(null);

  // Android shows a picture of the view, and takes a new one only when its size
  // changes: an old position would never turn grey.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const timers = REDRAW_AFTER_MS.map(delay =>
      setTimeout(() => pin.current?.redraw(), delay),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [marker.view]);

  return (
    <Marker
      ref={pin}
      coordinate={coordinateOf(marker)}
      anchor={ANCHORS[marker.anchor]}
      zIndex={rank}
      onPress={marker.onPress}
    >
      <View collapsable={false}>{marker.view}</View>
    </Marker>
  );
}

export function MapShapes({
  circles = [],
  lines = [],
  markers = [],
}: Pick<MapViewProps, 'circles' | 'lines' | 'markers'>) {
  // On Android a shape inserted among others overwrites its neighbour's entry, and
  // that one can never be removed. So when the set changes, all are laid anew.
  const ids = [circles, lines, markers].map(kind => kind.map(({ id }) => id));
  // Nor can a line lose its dashes.
  const dashed = lines.map(line => line.dashed);
  return (
    <Fragment key={JSON.stringify([ids, dashed])}>
      {circles.map(circle => (
        <Circle
          key={circle.id}
          center={coordinateOf(circle)}
          radius={circle.radiusM}
          fillColor={circle.fill}
          strokeColor={circle.stroke ?? 'transparent'}
          strokeWidth={circle.stroke ? 2 : 0}
        />
      ))}
      {lines.map(line => (
        <Polyline
          key={line.id}
          coordinates={line.points.map(coordinateOf)}
          strokeColor={line.color}
          strokeWidth={4}
          lineDashPattern={line.dashed ? dashesOf(line) : undefined}
        />
      ))}
      {markers.map((marker, rank) => (
        <Pin key={marker.id} marker={marker} rank={rank} />
      ))}
    </Fragment>
  );
}
