import type { WatchOverlay } from '../types';
import { sos } from './sos';
import { alarmBell, finderBell } from './bells';
import { unpaired } from './unpaired';

export const OVERLAYS: WatchOverlay[] = [
  // The first that applies is shown.
  unpaired,
  sos,
  alarmBell,
  finderBell,
];
