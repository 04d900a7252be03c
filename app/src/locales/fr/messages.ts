export const messages = {
  title: 'Messages',
  shortcut: 'Message',
  children: 'Enfants',
  adults: 'Entre adultes',
  group: 'Famille',
  groupOf: 'Famille {{name, de}}',
  you: 'Vous',
  from: '{{name}}\u00A0: {{text}}',
  none: 'Aucun message',
  unread_one: '{{count}} message non lu',
  unread_other: '{{count}} messages non lus',
  closed: {
    title: 'Conversation indisponible',
    notAContact:
      'Pour écrire à {{name}}, demandez à un admin de vous ajouter aux contacts de sa montre.',
    gone: 'Cette conversation n’existe plus. Les autres sont dans l’onglet Messages.',
  },
  empty: {
    child: 'Écrivez à {{name}}, ou envoyez-lui un message vocal ou une photo.',
    group:
      'Écrivez aux adultes de la famille. Les montres ne reçoivent pas ces messages.',
  },
  kinds: { voice: 'Message vocal ({{length}})', photo: 'Photo' },
  missedCall: { voice: 'Appel manqué', video: 'Appel vidéo manqué' },
  unansweredCall: {
    voice: 'Appel sans réponse',
    video: 'Appel vidéo sans réponse',
  },
  states: {
    queued: 'En attente',
    sent: 'Envoyé',
    delivered: 'Remis',
    failed: 'Non envoyé',
  },
  link: { online: 'En ligne', offline: 'Hors ligne' },
  inClass: 'En classe\u00A0: vos messages seront remis à {{time}}.',
  watchAway:
    'La montre est hors ligne. Vos messages lui seront remis dès son retour.',
  olderFailed: 'Les messages plus anciens n’ont pas pu être chargés.',
  toNewest: 'Aller au dernier message',
  discard: {
    title: 'Supprimer ce message?',
    message: 'Il n’a pas été envoyé et sera perdu.',
  },
  compose: {
    label: 'Message',
    send: 'Envoyer',
    length: '{{length}} caractères sur {{most}}',
    tooLong: 'Trop long\u00A0: {{length}} caractères sur {{most}}.',
    notSaved:
      'Ce message n’a pas pu être enregistré. Libérez de l’espace sur le téléphone, puis réessayez.',
  },
  voice: {
    record: 'Enregistrer un message vocal',
    recording: 'Enregistrement',
    ready: 'Prêt à envoyer',
    cancel: 'Annuler l’enregistrement',
    denied:
      'Mitaine n’a pas accès au micro. Autorisez-le dans les réglages du téléphone.',
    failed: 'L’enregistrement n’a pas fonctionné. Réessayez.',
    play: 'Écouter le message vocal, {{length}}',
    pause: 'Mettre en pause, {{length}}',
    unplayable: 'Lecture impossible. Touchez pour réessayer.',
  },
  photo: {
    add: 'Envoyer une photo',
    chosen: 'Photo à envoyer',
    another: 'Choisir une autre photo',
    of: 'Photo {{name, de}}',
    open: 'Agrandir la photo {{name, de}}',
    unavailable: 'Photo non chargée. Touchez pour réessayer.',
  },
};
