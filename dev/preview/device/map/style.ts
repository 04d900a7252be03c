import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import {
  PARK_AREAS,
  SCHEMATIC_AREA,
  STREET_LINES,
} from '../../../plateau/geojson';
import { shapesOf } from './shapes';

const GROUND = '#E8EDF2';
const GRID_CELL = 64;

/** One cell of the plain grid that lies outside the schematic. */
export function gridCell(): ImageData {
  const cell = new ImageData(GRID_CELL, GRID_CELL);
  const line = [203, 213, 225, 255];
  for (let along = 0; along < GRID_CELL; along++) {
    cell.data.set(line, along * line.length);
    cell.data.set(line, along * GRID_CELL * line.length);
  }
  return cell;
}

const streetWidth = (
  arterial: number,
  local: number,
): ExpressionSpecification => ['case', ['get', 'arterial'], arterial, local];

const labels = (
  source: string,
  placement: 'line' | 'point',
  color: string,
): LayerSpecification => ({
  id: `${source}-names`,
  type: 'symbol',
  source,
  minzoom: 13.5,
  layout: {
    'symbol-placement': placement,
    'symbol-spacing': 420,
    'text-field': ['get', 'name'],
    'text-font': ['Inter_400Regular'],
    'text-size': 10,
    'text-padding': 8,
  },
  paint: { 'text-color': color },
});

const SCHEMATIC: LayerSpecification[] = [
  { id: 'ground', type: 'background', paint: { 'background-color': GROUND } },
  { id: 'grid', type: 'background', paint: { 'background-pattern': 'grid' } },
  { id: 'area', type: 'fill', source: 'area', paint: { 'fill-color': GROUND } },
  {
    id: 'parks',
    type: 'fill',
    source: 'parks',
    paint: { 'fill-color': '#CDE8D0' },
  },
  {
    id: 'streets',
    type: 'line',
    source: 'streets',
    paint: {
      'line-color': '#FFFFFF',
      'line-width': [
        'interpolate',
        ['exponential', 1.8],
        ['zoom'],
        12,
        streetWidth(3, 1.2),
        18,
        streetWidth(90, 44),
      ],
    },
  },
  labels('streets', 'line', '#7C8BA1'),
  labels('parks', 'point', '#3F7A4D'),
];

const OVERLAYS: LayerSpecification[] = [
  {
    id: 'shape-fills',
    type: 'fill',
    source: 'shapes',
    filter: ['has', 'fill'],
    paint: { 'fill-color': ['get', 'fill'] },
  },
  {
    id: 'shape-strokes',
    type: 'line',
    source: 'shapes',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': ['get', 'stroke'],
      'line-width': ['get', 'width'],
      'line-dasharray': [
        'case',
        ['get', 'dashed'],
        ['literal', [1, 2]],
        ['literal', [1, 0]],
      ],
    },
  },
];

/** With no `glyphs` address, MapLibre draws its labels in the page's own fonts. */
export const MAP_STYLE: StyleSpecification = {
  version: 8,
  sources: {
    area: { type: 'geojson', data: SCHEMATIC_AREA },
    parks: { type: 'geojson', data: PARK_AREAS },
    streets: { type: 'geojson', data: STREET_LINES },
    shapes: { type: 'geojson', data: shapesOf([], []) },
  },
  layers: [...SCHEMATIC, ...OVERLAYS],
};
