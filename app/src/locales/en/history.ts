import type { history as fr } from '../fr/history';

export const history: typeof fr = {
  title: 'History',
  day: 'Day',
  map: 'Map of the route and its stops',
  wholeDay: 'Show the whole day',
  summary_one: '{{count}} stop · {{distance}}',
  summary_other: '{{count}} stops · {{distance}}',
  sinceEve: 'Overnight',
  since: 'Since {{day}}',
  arrived: 'Arrived\u00A0{{time}}',
  left: 'left\u00A0{{when}}',
  stillThere: 'still there',
  silentSince: 'No signal since {{when}}',
  silent: 'No signal from {{from}} to {{to}}',
  makeZone: 'Make this a safe zone',
  empty: 'No movement recorded',
  emptyHelp:
    'The watch has sent no position for this day. Keep it charged and turned on, or choose another day.',
};
