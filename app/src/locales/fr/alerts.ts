export const alerts = {
  title: 'Alertes',
  unread_one: 'Alertes, {{count}} non lue',
  unread_other: 'Alertes, {{count}} non lues',
  empty: 'Aucune alerte',
  emptyHelp:
    'SOS, pile faible, arrivées et départs restent ici 30 jours. Les zones de sécurité se créent dans l’onglet Montre.',
  older: 'Voir les alertes précédentes',
  types: {
    sos: 'SOS {{name, de}}',
    zone_enter: '{{name}}\u00A0: arrivée à {{zone}}',
    zone_exit: '{{name}} a quitté {{zone}}',
    not_arrived: '{{name}} n’était pas à {{zone}} à l’heure prévue',
    watch_silent: 'Aucun signal de la montre {{name, de}}',
    low_battery: 'Montre {{name, de}}\u00A0: pile à {{percent}}',
  },
};

export const sos = {
  title: 'SOS',
  open: 'Sans réponse',
  alerted_one: '{{count}} personne alertée. Aucune réponse pour l’instant.',
  alerted_other: '{{count}} personnes alertées. Aucune réponse pour l’instant.',
  acknowledge: 'Je m’en occupe',
  acknowledged: 'Pris en charge',
  acknowledgedBy: 'Pris en charge par {{name}}',
  notAcknowledged: 'Votre réponse n’a pas été enregistrée.',
  position: {
    pressed: 'Position du SOS\u00A0: {{when}}, {{ago}}',
    lastKnown: 'Dernière position connue avant le SOS\u00A0: {{when}}, {{ago}}',
    later: 'Dernière position\u00A0: {{when}}, {{ago}}',
  },
  battery: 'pile à {{percent}}',
  batteryThen: 'pile à {{percent}} lors du SOS',
  noPosition: 'Aucune position',
  noPositionHelp:
    'La montre n’en a pas encore envoyé, ou la dernière date de plus de 7 jours.',
  hiddenHelp: 'Les contacts d’urgence de la famille la voient.',
  tilesFailed: 'La carte ne se charge pas. Les coordonnées sont ci-dessous.',
  no911: 'Le 911 n’a pas été appelé.',
  call911: 'Appeler le 911',
  cannotDial:
    'Cet appareil ne peut pas appeler. Composez le 911 sur un téléphone.',
  share: 'Partager',
  cannotShare: 'Le partage a échoué. Copiez les coordonnées ci-dessus.',
  shared:
    'SOS {{name, de}}. Position\u00A0: {{coordinates}} (±\u00A0{{distance}}), {{when}}.',
  gone: 'Ce SOS n’est plus accessible',
  goneHelp:
    'Une alerte est effacée après 30 jours, ou lorsque la montre est dissociée.',
};
