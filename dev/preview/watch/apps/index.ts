import type { WatchApp } from '../types';
import { position } from './position';

export const APPS: WatchApp[] = [
  // In the order of their icons.
  position,
];
