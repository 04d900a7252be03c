import type { zones as french } from '../fr/zones';

export const zones: typeof french = {
  title: 'Safe zones',
  tile: 'Zones',
  used: '{{used}} of {{limit}}',
  add: 'Add a zone',
  empty: 'No safe zones yet',
  emptyHelp: 'Add home or school to know when your child arrives and leaves.',
  readOnly: 'Only admins can add or change zones.',
  alerts: {
    both: 'Arriving and leaving',
    enter: 'Arriving only',
    exit: 'Leaving only',
    none: 'No alerts',
    off: 'Turned off',
  },
  remove: {
    action: 'Delete zone',
    title: 'Delete “{{name}}”?',
    message:
      'Your family will no longer get alerts for arriving at or leaving this place.',
  },
  editor: {
    new: 'New zone',
    edit: 'Edit zone',
    gone: 'This zone has been deleted.',
    name: 'Name',
    radius: 'Radius',
    notifyEnter: 'Alert on arrival',
    notifyExit: 'Alert on leaving',
    map: 'Map of the zone',
    unplaced: 'Tap the map to place the zone.',
    centre: 'Centre: {{coordinates}}',
    atChild: 'Place at {{name}}’s last position',
    arrows: 'Move with arrows',
    north: 'Move north',
    south: 'Move south',
    west: 'Move west',
    east: 'Move east',
  },
  since: 'Since {{since}} · position from\u00A0{{time}}',
  lastSeenIn: 'Zone at that time: {{name}}',
};
