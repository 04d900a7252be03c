export const settings = {
  title: 'Réglages',
  account: 'Compte',
  language: 'Langue',
  watches: 'Montres',
  addWatch: 'Ajouter une montre',
  addWatchDetail: 'Avec son code\u00A0QR',
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter?',
    message:
      'Ce téléphone n’affichera plus la position de votre enfant et ne recevra plus ses alertes.',
    unsent_one: '{{count}} envoi attendra votre prochaine connexion.',
    unsent_other: '{{count}} envois attendront votre prochaine connexion.',
  },
  refused: {
    message: '{{label}}\u00A0: modification non enregistrée',
    noRoom: 'Libérez de l’espace sur le téléphone, puis réessayez.',
    dismiss: 'Abandonner',
  },
};
