import type { tabs as fr } from '../fr/tabs';

export const tabs: typeof fr = {
  map: 'Map',
  watch: 'Watch',
  settings: 'Settings',
  withUnread: '{{tab}}, {{unread}} unread',
};
