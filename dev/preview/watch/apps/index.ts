import type { WatchApp } from '../types';
import { alarms } from './alarms';
import { contacts } from './contacts';
import { messages } from './messages';
import { phone } from './phone';
import { position } from './position';

export const APPS: WatchApp[] = [
  // In the order of their icons.
  phone,
  messages,
  contacts,
  alarms,
  position,
];
