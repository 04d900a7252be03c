export const zones = {
  title: 'Zones de sécurité',
  tile: 'Zones',
  used: '{{used}} sur {{limit}}',
  add: 'Ajouter une zone',
  empty: 'Aucune zone de sécurité',
  emptyHelp:
    'Ajoutez la maison ou l’école pour savoir quand votre enfant y arrive et en repart.',
  readOnly:
    'Seules les personnes qui administrent la famille peuvent ajouter ou modifier des zones.',
  alerts: {
    both: 'Arrivée et départ',
    enter: 'Arrivée seulement',
    exit: 'Départ seulement',
    none: 'Aucune alerte',
    off: 'Désactivée',
  },
  remove: {
    action: 'Supprimer la zone',
    title: 'Supprimer «\u00A0{{name}}\u00A0»?',
    message:
      'Votre famille ne recevra plus d’alerte d’arrivée ni de départ pour cet endroit.',
  },
  editor: {
    new: 'Nouvelle zone',
    edit: 'Modifier la zone',
    gone: 'Cette zone a été supprimée.',
    name: 'Nom',
    radius: 'Rayon',
    notifyEnter: 'Alerte à l’arrivée',
    notifyExit: 'Alerte au départ',
    map: 'Carte de la zone',
    unplaced: 'Touchez la carte pour placer la zone.',
    centre: 'Centre\u00A0: {{coordinates}}',
    atChild: 'Placer à la dernière position {{name, de}}',
    arrows: 'Déplacer avec des flèches',
    north: 'Déplacer vers le nord',
    south: 'Déplacer vers le sud',
    west: 'Déplacer vers l’ouest',
    east: 'Déplacer vers l’est',
  },
  since: 'Depuis {{since}} · position de {{time}}',
  lastSeenIn: 'Zone à ce moment-là\u00A0: {{name}}',
};
