export const watch = {
  name: 'Montre {{name, de}}',
  link: {
    online: 'En ligne',
    offline: 'Hors ligne',
    unknown: 'État inconnu',
  },
  about: 'À propos',
  lastSignal: 'dernier signal\u00A0: {{when}}',
  imei: 'IMEI',
  add: 'Ajouter une montre',
  addDetail: 'Pour un autre enfant',
  none: {
    title: 'Aucune montre jumelée',
    message: 'Jumelez la montre de votre enfant pour voir sa position ici.',
    action: 'Jumeler une montre',
  },
};
