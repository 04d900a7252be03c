import type * as fr from '../fr/arrivals';

export const arrivals: typeof fr.arrivals = {
  title: 'Expected arrivals',
  name: '{{zone}} by {{time}}',
  purpose: 'An alert if the child is late',
  allOff: 'All turned off',
  none: 'No expected arrivals',
  noneHelp:
    'Choose a zone and a time: an alert is sent if {{name}} is not there by then.',
  zoneFirst:
    'First add a safe zone, such as school. You can then be alerted if {{name}} is not there on time.',
  effect:
    'If {{name}} is not there on time, members who see the location are alerted, except on days off.',
  dayOff: 'Today is a day off: no arrival is checked.',
  add: 'Add an arrival',
  new: 'New arrival',
  edit: 'Edit arrival',
  deleteMessage: 'Your family will no longer be alerted if it is missed.',
  zone: 'Zone',
  zoneWaiting: 'A new zone shows here as soon as it is saved.',
  time: 'Expected by',
  timeHint: 'A visit in the hour before also counts.',
  goWithZone_one: 'This expected arrival goes with it: {{list}}.',
  goWithZone_other: 'These expected arrivals go with it: {{list}}.',
  mayGoWithZone: 'Any arrival expected in this zone goes with it.',
  ofChild: '{{name}} by {{time}}',
};

export const absence: typeof fr.absence = {
  unconfirmed: '{{name}}’s arrival at {{zone}} was not confirmed',
  noRecentPosition: 'no recent position',
  lastPlace: 'Last seen {{when}}: {{place}}',
  arrived: 'arrived {{when}}',
  back: 'back {{when}}',
};
