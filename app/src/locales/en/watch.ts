import type { watch as fr } from '../fr/watch';

export const watch: typeof fr = {
  name: '{{name}}’s watch',
  link: {
    online: 'Online',
    offline: 'Offline',
    unknown: 'Status unknown',
  },
  about: 'About',
  lastSignal: 'last signal {{when}}',
  imei: 'IMEI',
  add: 'Add a watch',
  addDetail: 'For another child',
  none: {
    title: 'No watch paired',
    message: 'Pair your child’s watch to see their position here.',
    action: 'Pair a watch',
  },
};
