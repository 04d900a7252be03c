import type { MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { Camera } from './camera';

const GLIDE_MS = 300;

const nextPaint = () =>
  new Promise(painted => requestAnimationFrame(() => setTimeout(painted)));

/**
 * Puts a map in the container and keeps it on the camera. As on a phone, the
 * screen does not wait for it. `map` is set once it can take shapes.
 */
export function useMapLibre(
  container: RefObject<HTMLElement | null>,
  camera?: Camera,
) {
  const [map, setMap] = useState<MapLibreMap>();
  const [isDrawn, setDrawn] = useState(false);

  const show = useEffectEvent((loaded: MapLibreMap) =>
    setMap(loaded.jumpTo({ ...camera })),
  );
  const isWanted = !!camera;
  useEffect(() => {
    if (!isWanted) return;
    const loading = nextPaint().then(async () => {
      const { createMap } = await import('./createMap');
      const created = container.current && createMap(container.current);
      created?.on('style.load', () => show(created));
      created?.on('load', () => setDrawn(true));
      return created;
    });
    return () => void loading.then(created => created?.remove());
  }, [container, isWanted]);

  const glide = useEffectEvent((to: Camera) =>
    map?.easeTo({ ...to, duration: GLIDE_MS }),
  );
  useEffect(() => {
    if (camera) glide(camera);
  }, [camera]);

  return { map, isDrawn };
}
