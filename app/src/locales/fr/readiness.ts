export const practice = {
  title: 'Exercice de SOS',
  start: 'Lancer un exercice',
  last: 'Dernier exercice',
  ask: {
    title: 'Lancer un exercice?',
    message:
      'Le téléphone de chaque contact d’urgence sonnera comme pour un vrai SOS, parfois même en mode silencieux. Le message dira que c’est un exercice.',
    confirm: 'Lancer',
  },
  banner: 'Exercice : test du SOS',
  bannerDetail: 'Touchez pour confirmer',
  onlyATest: 'Ceci est un exercice, pas un vrai SOS',
  real: 'Un vrai SOS est en cours',
  realDetail: 'Le SOS {{name, de}} n’est pas un exercice.',
  openReal: 'Ouvrir le SOS',
  startedBy: 'Lancé par {{name}}',
  tally_one: '{{count}} confirmation sur {{total}}',
  tally_other: '{{count}} confirmations sur {{total}}',
  confirmed: 'A confirmé',
  unconfirmed: 'N’a pas confirmé',
  confirm: 'J’ai reçu l’exercice',
  advice:
    'Si un téléphone n’a pas sonné, il ne sonnerait pas non plus pour un vrai SOS. Vérifiez son volume et ses réglages de notifications.',
  none: 'Aucun exercice récent',
  noneHelp: 'Un admin peut en lancer un dans Préparation aux SOS.',
};

export const readiness = {
  group: 'Sécurité',
  title: 'Préparation aux SOS',
  summary_one:
    'Contacts d’urgence prêts\u00A0: {{count}}\u00A0sur\u00A0{{total}}',
  summary_other:
    'Contacts d’urgence prêts\u00A0: {{count}}\u00A0sur\u00A0{{total}}',
  basis:
    'L’état de chaque téléphone date de la dernière ouverture de Mitaine. Un exercice permet de le vérifier.',
  ready: 'Tout est prêt',
  toFix: 'À corriger',
  fix: 'Corriger',
  phone: 'Téléphone enregistré',
  allowed: 'Notifications autorisées',
  canCall: 'Peut appeler {{name}}',
  noPhone: {
    title: 'Aucun téléphone enregistré',
    advice:
      'Un SOS n’arriverait que par courriel. Il faut se connecter à Mitaine sur un téléphone.',
  },
  denied: {
    title: 'Notifications désactivées',
    advice:
      'Un SOS ne sonnerait pas. Il faut les autoriser pour Mitaine dans les réglages du téléphone.',
  },
  unused: {
    title: 'Application inutilisée depuis deux mois',
    advice:
      'Le téléphone pourrait la mettre en veille, et un SOS ne sonnerait pas. Il suffit d’ouvrir Mitaine.',
  },
  silenced: {
    title: 'Pourrait rester muet en mode silencieux',
    advice:
      'Mieux vaut laisser les SOS ignorer le mode Ne pas déranger, ou garder la sonnerie activée.',
  },
  no_contact: {
    title: 'Ne peut pas appeler {{name}}',
    advice: 'Un admin doit l’ajouter aux contacts de la montre.',
  },
  voice_off: {
    title: 'Ne peut pas appeler {{name}}',
    advice: 'Un admin doit autoriser ses appels vocaux.',
  },
  not_synced: {
    title: 'Contact à mettre à jour sur la montre {{name, de}}',
    advice: 'La montre doit être allumée et avoir du réseau.',
  },
};
