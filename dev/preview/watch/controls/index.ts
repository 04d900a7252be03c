import type { WatchControl } from '../types';
import { Battery } from './Battery';
import { Coverage } from './Coverage';
import { Label } from './Label';
import { SosButton } from './SosButton';
import { Walk } from './Walk';

export const CONTROLS: WatchControl[] = [
  // From top to bottom.
  SosButton,
  Walk,
  Coverage,
  Battery,
  Label,
];
