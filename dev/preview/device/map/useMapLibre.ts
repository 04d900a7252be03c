import 'maplibre-gl/dist/maplibre-gl.css';
import { MapLibreMap, ScaleControl, setWorkerUrl } from 'maplibre-gl';
import { useCallback, useState } from 'react';
import { gridCell, MAP_STYLE } from './style';

setWorkerUrl('/maplibre-gl-worker.mjs');

/** Puts a map in the element given to `mount`. `map` is set once it can take shapes. */
export function useMapLibre() {
  const [map, setMap] = useState<MapLibreMap>();

  const mount = useCallback((container: HTMLDivElement) => {
    const created = new MapLibreMap({
      container,
      style: MAP_STYLE,
      attributionControl: false,
      dragRotate: false,
      maxZoom: 18,
      // Each faded frame is a whole redraw, which software WebGL pays dearly for.
      fadeDuration: 0,
    });
    created.addControl(new ScaleControl({ maxWidth: 80 }));
    created.on('style.load', () => {
      created.addImage('grid', gridCell());
      setMap(created);
    });
    // Screenshots wait for this.
    container.dataset.mapDrawn = 'false';
    created.on('load', () => (container.dataset.mapDrawn = 'true'));
    return () => created.remove();
  }, []);

  return { map, mount };
}
