import type { MapMarker } from '@mitaine/app/src/device/map';
import { Marker, type MapLibreMap } from 'maplibre-gl';
import { useEffect, useMemo } from 'react';
import { createPortal } from 'react-dom';

interface Props {
  map: MapLibreMap;
  marker: MapMarker;
  /** As on Google's map, a later marker covers an earlier one. */
  rank: number;
}

export function MarkerPortal({ map, marker, rank }: Props) {
  const { id, lat, lng, anchor, view, onPress } = marker;
  const pin = useMemo(
    () => new Marker({ element: document.createElement('div'), anchor }),
    [anchor],
  );

  useEffect(() => {
    pin.setLngLat({ lat, lng });
  }, [pin, lat, lng]);

  useEffect(() => {
    pin.getElement().style.setProperty('z-index', String(rank));
  }, [pin, rank]);

  useEffect(() => {
    pin.addTo(map);
    return () => void pin.remove();
  }, [pin, map]);

  return createPortal(
    <div data-marker={id} data-at={`${lat},${lng}`} onClick={onPress}>
      {view}
    </div>,
    pin.getElement(),
  );
}
