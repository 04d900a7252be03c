export const dataExport = {
  title: 'Exporter mes données',
  first: 'Garder une copie d’abord',
  intro:
    'Obtenez une copie de vos données dans un seul fichier JSON, à enregistrer ou à envoyer où vous voulez.',
  holds: 'Dans le fichier',
  account: 'Votre compte, vos consentements, vos appels et votre activité',
  messages: 'Vos conversations, avec leurs photos et messages vocaux',
  children: 'Les membres, zones, alertes et réglages des montres',
  positions:
    'Les positions et arrêts des 7\u00A0derniers jours, si vous y avez accès',
  lacks: 'Jamais dans le fichier',
  secrets: 'Votre mot de passe et les codes des montres',
  others: 'Les conversations des autres membres avec l’enfant',
  warning:
    'Ce fichier n’est pas chiffré et peut révéler où va votre enfant. Gardez-le en lieu sûr.',
  start: 'Créer le fichier',
  preparing: 'Préparation du fichier. Gardez cet écran ouvert.',
  received: '{{megabytes}} Mo jusqu’ici',
  ready: 'Votre fichier est prêt.',
  share: 'Enregistrer ou envoyer',
  failed:
    'L’exportation a échoué. Vérifiez la connexion et l’espace libre, puis réessayez.',
};

export const deleteAccount = {
  title: 'Supprimer mon compte',
  intro: 'La suppression est immédiate et définitive.',
  soleAdmin:
    'Cette famille n’a pas d’autre admin permanent : elle sera fermée avec votre compte.',
  handOver: {
    offer: 'Pour qu’elle continue sans vous, nommez d’abord un autre admin.',
    title: 'Passer le relais',
    action: 'Nommer {{name}} admin',
    question: 'Nommer {{name}} admin?',
    meaning:
      '{{name}} verra la position et gérera les montres et les membres, sans date de fin.',
    confirm: 'Nommer admin',
  },
  unpairs:
    'La montre {{name, de}} sera dissociée et réinitialisée. Son SOS ne fonctionnera plus.',
  familyData:
    'Les positions, alertes, zones, conversations et réglages de la famille seront supprimés.',
  membersTold: 'Les autres membres perdront leur accès et en seront avisés.',
  leaves:
    'Vous quitterez cette famille, qui continuera sans vous. Vous ne serez plus dans les contacts de ses montres.',
  yours: 'Supprimé avec votre compte',
  account: 'Votre nom, votre courriel, votre mot de passe et vos préférences',
  messages:
    'Vos messages, photos, messages vocaux et appels, chez tous les membres',
  phones: 'Votre activité et vos connexions, sur tous vos téléphones',
  password: 'Votre mot de passe, pour confirmer',
  question: 'Supprimer votre compte?',
  finalWithFamily:
    'Votre famille sera fermée et le SOS de ses montres ne fonctionnera plus. C’est définitif.',
  confirm: 'Supprimer',
  done: 'Votre compte et vos données ont été supprimés.',
};

export const unpair = {
  title: 'Dissocier la montre',
  row: 'Dissocier la montre {{name, de}}',
  noSos: 'Le SOS de la montre {{name, de}} ne fonctionnera plus.',
  membersTold: 'Tous les membres de la famille en seront avisés.',
  deleted: 'Supprimé pour de bon',
  positions: 'Les positions, les arrêts et les alertes',
  messages:
    'Les conversations et appels de chaque membre avec {{name}}, photos et messages vocaux compris',
  settings:
    'Le profil de l’enfant, ses contacts, ses alarmes et ses horaires de classe',
  afterwards: 'Ensuite',
  wiped:
    'La montre sera réinitialisée dès qu’elle sera en ligne. Il faudra l’avoir en main pour la jumeler de nouveau.',
  kept: 'Les membres, les zones et le groupe Famille restent.',
  typeName: 'Écrivez « {{name}} » pour confirmer',
  confirm: 'Dissocier et supprimer',
  done: 'La montre {{name, de}} a été dissociée. Son SOS ne fonctionne plus.',
};
