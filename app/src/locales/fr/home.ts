export const home = {
  map: 'Carte de la position {{name, de}}',
  waiting: 'En attente de la première position',
  waitingHelp: 'Gardez la montre allumée, dehors ou près d’une fenêtre.',
  hidden: 'La position n’est pas partagée avec vous',
  hiddenHelp: 'Un admin de la famille peut vous y donner accès.',
  fresh: 'Position de {{time}}',
  stale: 'Dernière position\u00A0: {{when}}',
  battery: 'Pile à {{percent}}',
  accuracy: 'Précision de {{distance}}',
  recentre: 'Recentrer sur {{name}}',
  more: 'Voir la suite',
  tilesFailed:
    'La carte ne se charge pas. Dernière position\u00A0: {{coordinates}}.',
  refresh: {
    action: 'Actualiser',
    asking: 'Demande envoyée à la montre…',
    queued:
      'La montre est hors ligne. Elle répondra si elle se reconnecte d’ici 5 minutes.',
    updated: 'Position actualisée.',
    unanswered: 'Aucune nouvelle position pour l’instant. Réessayez.',
  },
};
