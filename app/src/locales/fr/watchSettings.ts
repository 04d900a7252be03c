export const watchList = {
  readOnly: 'Seuls les admins peuvent modifier ces réglages.',
  setByAdmin: 'En lecture seule',
  watchGone: 'Cette montre n’est plus jumelée à votre famille.',
  days: 'Jours',
  edit: 'Modifier {{name}}',
  deleteTitle: 'Supprimer «\u00A0{{name}}\u00A0»?',
  pending: 'Une modification est en route vers la montre.',
  failed: 'Une modification n’est pas encore sur la montre.',
  failedDetail: 'La montre la recevra à sa prochaine connexion.',
  removing: 'Suppression en cours sur la montre',
  stillThere: 'Supprimé, mais encore sur la montre',
  summary: {
    synced: 'à\u00A0jour',
    pending: 'modifications en attente',
    failed: 'modifications non reçues',
  },
};

export const ring = {
  title: 'Faire sonner la montre',
  inClass: 'Pas pendant la classe, qui finit à {{time}}.',
  pending: 'En attente de la montre…',
  away: 'La montre est hors ligne. Elle sonnera si elle revient d’ici 5 minutes.',
  synced: 'La montre sonne pendant une minute.',
  failed: 'La montre n’a pas répondu. Touchez pour réessayer.',
};

export const setUp = {
  title: 'Terminez la configuration',
  contact: 'Vous ajouter comme contact',
  zone: 'Créer une zone de sécurité',
  invite: 'Inviter un proche',
  done: '{{step}}\u00A0: fait',
};

export const calendar = {
  tomorrow: 'demain',
  first: '1er',
  date: '{{day}}\u00A0{{month}}',
  range: 'Du {{first}} au {{last}}',
  rangeInMonth: 'Du {{day}} au {{last}}\u00A0{{month}}',
};
