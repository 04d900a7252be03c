import type { WatchApp } from '../types';
import { alarms } from './alarms';
import { contacts } from './contacts';
import { position } from './position';

export const APPS: WatchApp[] = [
  // In the order of their icons.
  contacts,
  alarms,
  position,
];
