import type { MapViewProps } from '@mitaine/app/src/device/map';
import type { GeoJSONSource, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, type CSSProperties } from 'react';
import { useSettings } from '../../phone/settings';
import { cameraFor } from './camera';
import { MarkerPortal } from './MarkerPortal';
import styles from './SchematicMap.module.css';
import { shapesOf } from './shapes';
import { useMapLibre } from './useMapLibre';

const GLIDE_MS = 300;

export function SchematicMap(props: MapViewProps) {
  const { focus, markers, circles, lines } = props;
  const { top = 0, bottom = 0 } = props.covered ?? {};
  const { tilesLoad } = useSettings().settings;
  const { map, mount } = useMapLibre();
  const placed = useRef(false);

  useEffect(() => {
    if (!map) return;
    const camera = cameraFor(focus, map.getContainer(), { top, bottom });
    map.easeTo({ ...camera, duration: placed.current ? GLIDE_MS : 0 });
    placed.current = true;
  }, [map, focus, top, bottom]);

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

  const onClick = useEffectEvent(({ lngLat, originalEvent }: MapMouseEvent) => {
    if ((originalEvent.target as Element).closest('[data-marker]')) return;
    props.onPress?.({ lat: lngLat.lat, lng: lngLat.lng });
  });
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
      style={{ '--covered': `${bottom}px` } as CSSProperties}
    >
      <div ref={mount} className={styles.map} />
      <span className={styles.caption} aria-hidden>
        Schéma · Schematic
      </span>
      {map &&
        markers?.map((marker, rank) => (
          <MarkerPortal key={marker.id} map={map} marker={marker} rank={rank} />
        ))}
    </div>
  );
}
