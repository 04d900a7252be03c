export const contacts = {
  title: 'Contacts',
  titleOf: 'Contacts {{name, de}}',
  used: '{{used}} sur {{limit}}',
  intro:
    'Seules ces personnes peuvent joindre la montre. L’alerte SOS arrive dans l’application, jamais à un simple numéro.',
  none: 'Aucun contact',
  noneHelp:
    'Personne ne peut appeler {{name}} avant l’ajout d’un premier contact.',
  add: 'Ajouter un contact',
  new: 'Nouveau contact',
  edit: 'Modifier le contact',
  deleteMessage: 'Cette personne et votre enfant ne pourront plus s’appeler.',
  newcomer: {
    title: '{{name}} a rejoint la famille',
    detail:
      'Ajoutez cette personne aux contacts pour qu’elle puisse joindre {{name}}.',
    add: 'Ajouter',
    decline: 'Non merci',
  },
  missing: {
    title: 'Membres à ajouter',
    add: 'Ajouter {{name}}',
    detail: 'Seuls les contacts peuvent appeler',
  },
  link: 'Lier à un membre de la famille',
  linkHint: 'Un membre lié peut appeler et écrire à partir de l’application.',
  noLink: 'Aucun\u00A0: un simple numéro',
  name: 'Nom sur la montre',
  phone: 'Numéro de téléphone',
  relation: 'Lien avec l’enfant',
  relations: {
    parent: 'Parent',
    grandparent: 'Grand-parent',
    relative: 'Parenté',
    caregiver: 'Gardienne ou gardien',
    friend: 'Amie ou ami',
    other: 'Autre',
  },
  permissions: 'Autorisations',
  voice: 'Appels vocaux',
  video: 'Appels vidéo',
  emergency: 'Contact d’urgence de la montre',
  emergencyDetail: 'Peut appeler en classe. La montre l’appelle après un SOS.',
  marks: {
    voice: 'Voix',
    video: 'Vidéo',
    noCalls: 'Aucun appel',
    emergency: 'Même en classe',
    sos: 'Alerte SOS',
    noSos: 'Sans alerte SOS',
  },
  sos: {
    already:
      '{{name}} reçoit les alertes SOS dans l’application. Cela se règle dans Membres de la famille.',
    will: '{{name}} recevra aussi les alertes SOS dans l’application, avec la position de l’enfant.',
    not: '{{name}} ne reçoit pas les alertes SOS.',
    never: 'Un simple numéro ne reçoit pas l’alerte SOS.',
    neverHelp:
      'Pour que cette personne la reçoive, invitez-la dans Membres de la famille.',
  },
};
