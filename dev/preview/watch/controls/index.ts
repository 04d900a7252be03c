import type { WatchControl } from '../types';
import { Battery } from './Battery';
import { Coverage } from './Coverage';
import { Label } from './Label';
import { Walk } from './Walk';

export const CONTROLS: WatchControl[] = [
  // From top to bottom.
  Walk,
  Coverage,
  Battery,
  Label,
];
