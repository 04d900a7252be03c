export const tabs = {
  map: 'Carte',
  watch: 'Montre',
  settings: 'Réglages',
  withUnread: '{{tab}}, {{unread}} à lire',
};
