import 'maplibre-gl/dist/maplibre-gl.css';
import { MapLibreMap, ScaleControl, setWorkerUrl } from 'maplibre-gl';
import { MOST_ZOOM } from './camera';
import { gridCell, MAP_STYLE } from './style';

setWorkerUrl('/maplibre-gl-worker.mjs');

export function createMap(container: HTMLElement): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: MAP_STYLE,
    attributionControl: false,
    dragRotate: false,
    maxZoom: MOST_ZOOM,
    // Each faded frame is a whole redraw, which software WebGL pays dearly for.
    fadeDuration: 0,
  });
  // It stays visible behind other tabs, where the keyboard must not land.
  map.getCanvas().tabIndex = -1;
  map.addControl(new ScaleControl({ maxWidth: 80 }));
  map.on('style.load', () => map.addImage('grid', gridCell()));
  return map;
}
