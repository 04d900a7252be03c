import type { PlaceName } from '../../plateau/places';
import type { Features } from '../feature';
import type { WatchLink } from '../link';
import { Alarms } from './alarms';
import { Battery } from './battery';
import { Calls } from './calls';
import { ClassMode } from './class-mode';
import { LocalClock } from './clock';
import { Finder } from './finder';
import { Messages } from './messages';
import { Movement } from './movement';
import { Pairing } from './pairing';
import { Phonebook } from './phonebook';
import { Radio } from './radio';
import { Sos } from './sos';
import { Tracking } from './tracking';

export interface WatchOptions {
  place?: PlaceName;
  /** Whether the child goes from place to place unasked. */
  roams?: boolean;
  batteryPercent?: number;
}

/** Every feature of the watch, in the order in which they tick. */
export function createFeatures(
  link: WatchLink,
  { place = 'home', roams = false, batteryPercent = 100 }: WatchOptions,
) {
  const clock = new LocalClock();
  const phonebook = new Phonebook();
  const classMode = new ClassMode(clock);
  const battery = new Battery(link, batteryPercent);
  const movement = new Movement(place, roams);
  return {
    radio: new Radio(link),
    pairing: new Pairing(link),
    clock,
    phonebook,
    classMode,
    alarms: new Alarms(clock),
    finder: new Finder(classMode),
    messages: new Messages(link, phonebook, classMode),
    calls: new Calls(link, phonebook),
    battery,
    movement,
    sos: new Sos(link, movement, classMode),
    tracking: new Tracking(link, movement, battery),
  } satisfies Features;
}
