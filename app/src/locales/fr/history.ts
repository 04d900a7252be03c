export const history = {
  title: 'Historique',
  day: 'Journée',
  map: 'Carte du trajet et des arrêts',
  wholeDay: 'Voir toute la journée',
  summary_one: '{{count}} arrêt · {{distance}}',
  summary_other: '{{count}} arrêts · {{distance}}',
  sinceEve: 'Depuis la veille',
  since: 'Depuis {{day}}',
  arrived: 'Arrivée\u00A0{{time}}',
  left: 'départ\u00A0{{when}}',
  stillThere: 'encore sur place',
  silentSince: 'Aucun signal depuis {{when}}',
  silent: 'Aucun signal de {{from}} à {{to}}',
  makeZone: 'En faire une zone de sécurité',
  empty: 'Aucun déplacement enregistré',
  emptyHelp:
    'La montre n’a envoyé aucune position pour cette journée. Gardez-la chargée et allumée, ou choisissez un autre jour.',
};
