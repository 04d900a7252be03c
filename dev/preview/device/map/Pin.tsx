import type { MapMarker } from '@mitaine/app/src/device/map';
import type { MapLibreMap } from 'maplibre-gl';
import { useLayoutEffect, useRef } from 'react';
import { pointIn, type Camera } from './camera';
import styles from './SchematicMap.module.css';

interface Props {
  marker: MapMarker;
  map?: MapLibreMap;
  /** Places it until the map has loaded. */
  camera: Camera;
}

export function Pin({ marker, map, camera }: Props) {
  const { id, lat, lng, anchor, view, onPress } = marker;
  const pin = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    function place() {
      const { x, y } =
        map?.project({ lat, lng }) ?? pointIn(camera, { lat, lng });
      const offset = `${Math.round(x)}px ${Math.round(y)}px`;
      pin.current?.style.setProperty('translate', offset);
    }
    place();
    return map?.on('move', place).unsubscribe;
  }, [map, camera, lat, lng]);

  return (
    <div
      ref={pin}
      className={styles.pin}
      data-anchor={anchor}
      data-pressable={!!onPress}
      data-marker={id}
      data-at={`${lat},${lng}`}
      onClick={onPress}
    >
      {view}
    </div>
  );
}
