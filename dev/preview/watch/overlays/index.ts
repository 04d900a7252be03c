import type { WatchOverlay } from '../types';
import { sos } from './sos';
import { alarmBell, finderBell } from './bells';
import { call } from './call';
import { unpaired } from './unpaired';

export const OVERLAYS: WatchOverlay[] = [
  // The first that applies is shown.
  unpaired,
  call,
  sos,
  alarmBell,
  finderBell,
];
