import type { MapViewProps } from '@mitaine/app/src/device/map';
import type { GeoJSONSource, MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type CSSProperties,
} from 'react';
import { useSettings } from '../../phone/settings';
import { cameraFor } from './camera';
import { Pin } from './Pin';
import styles from './SchematicMap.module.css';
import { shapesOf } from './shapes';
import { useMapLibre } from './useMapLibre';
import { useSize } from './useSize';

export function SchematicMap(props: MapViewProps) {
  const { focus, markers, circles, lines } = props;
  const { top = 0, bottom = 0 } = props.covered ?? {};
  const { tilesLoad } = useSettings().settings;
  const container = useRef<HTMLDivElement>(null);
  const size = useSize(container);
  const camera = useMemo(
    () => size && cameraFor(focus, size, { top, bottom }),
    [focus, size, top, bottom],
  );
  const { map, isDrawn } = useMapLibre(container, camera);

  useEffect(() => {
    const source = map?.getSource<GeoJSONSource>('shapes');
    void source?.setData(shapesOf(circles, lines));
  }, [map, circles, lines]);

  const onTiles = useEffectEvent((loaded: boolean) =>
    props.onTiles?.(loaded ? 'loaded' : 'failed'),
  );
  useEffect(() => {
    if (map) onTiles(tilesLoad);
  }, [map, tilesLoad]);

  const onClick = useEffectEvent(({ lngLat }: MapMouseEvent) =>
    props.onPress?.({ lat: lngLat.lat, lng: lngLat.lng }),
  );
  const onMove = useEffectEvent((event: { originalEvent?: Event }) => {
    if (event.originalEvent) props.onPan?.();
  });
  useEffect(() => {
    const listeners = [
      map?.on('click', event => onClick(event)),
      map?.on('movestart', event => onMove(event)),
    ];
    return () => listeners.forEach(listener => listener?.unsubscribe());
  }, [map]);

  return (
    <div
      role="group"
      aria-label={props.accessibilityLabel}
      className={styles.frame}
      data-tiles={tilesLoad}
      // Screenshots wait for this.
      data-map-drawn={isDrawn}
      style={{ '--covered': `${bottom}px` } as CSSProperties}
    >
      <div ref={container} className={styles.map} />
      <span className={styles.caption} aria-hidden>
        Schéma · Schematic
      </span>
      {camera &&
        markers?.map(marker => (
          <Pin key={marker.id} {...{ marker, map, camera }} />
        ))}
    </div>
  );
}
