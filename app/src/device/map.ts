import type { LatLng } from '@mitaine/contract';
import type { ComponentType, ReactElement } from 'react';

export interface MapMarker extends LatLng {
  id: string;
  view: ReactElement;
  /** Which part of `view` sits on the point. */
  anchor: 'center' | 'bottom';
  onPress?: () => void;
}

export interface MapCircle extends LatLng {
  id: string;
  radiusM: number;
  fill: string;
  stroke?: string;
}

export interface MapLine {
  id: string;
  points: LatLng[];
  color: string;
  dashed?: boolean;
}

/** The circle that the camera shows whole. The camera moves when this object changes. */
export interface MapFocus extends LatLng {
  radiusM: number;
}

export interface MapViewProps {
  focus: MapFocus;
  /** Points of the map's edges that other views cover. */
  covered?: { top: number; bottom: number };
  markers?: MapMarker[];
  circles?: MapCircle[];
  lines?: MapLine[];
  accessibilityLabel: string;
  onPress?: (point: LatLng) => void;
  /** The user moved the camera by hand. */
  onPan?: () => void;
  onTiles?: (state: 'loaded' | 'failed') => void;
}

/** Fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
