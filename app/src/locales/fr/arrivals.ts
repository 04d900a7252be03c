export const arrivals = {
  title: 'Arrivées prévues',
  name: '{{zone}} avant {{time}}',
  purpose: 'Une alerte en cas de retard',
  allOff: 'Aucune n’est active',
  none: 'Aucune arrivée prévue',
  noneHelp:
    'Choisissez une zone et une heure\u00A0: une alerte est envoyée si {{name}} n’y est pas à temps.',
  zoneFirst:
    'Il faut d’abord une zone de sécurité, comme l’école. Une alerte pourra ensuite être envoyée si {{name}} n’y est pas à temps.',
  effect:
    'Si {{name}} n’y est pas à l’heure, les membres qui voient sa position reçoivent une alerte, sauf les jours de congé.',
  dayOff: 'Congé aujourd’hui\u00A0: aucune arrivée n’est vérifiée.',
  add: 'Ajouter une arrivée',
  new: 'Nouvelle arrivée',
  edit: 'Modifier l’arrivée',
  deleteMessage: 'Votre famille ne sera plus alertée en cas de retard.',
  zone: 'Zone',
  zoneWaiting: 'Une nouvelle zone s’affiche ici dès qu’elle est enregistrée.',
  time: 'Heure limite',
  timeHint: 'Un passage dans l’heure qui précède compte aussi.',
  goWithZone_one: 'Cette arrivée prévue sera aussi supprimée\u00A0: {{list}}.',
  goWithZone_other:
    'Ces arrivées prévues seront aussi supprimées\u00A0: {{list}}.',
  mayGoWithZone: 'Toute arrivée prévue dans cette zone sera aussi supprimée.',
  ofChild: '{{name}} avant {{time}}',
};

export const absence = {
  unconfirmed: '{{name}}\u00A0: arrivée à {{zone}} non confirmée',
  noRecentPosition: 'aucune position récente',
  lastPlace: 'Dernière position {{when}}\u00A0: {{place}}',
  arrived: 'arrivée {{when}}',
  back: 'de retour {{when}}',
};
