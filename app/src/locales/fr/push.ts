export const push = {
  channels: {
    sos: 'SOS',
    call: 'Appels',
    alert: 'Alertes de sécurité',
    notice: 'Messages et pile',
    silent: 'Avis sans son',
  },
  thisPhone: 'Ce téléphone',
  allow: 'Activer',
  details: 'Détails',
  openSettings: 'Réglages',
  understood: 'Compris',
  denied: {
    title: 'Notifications désactivées : les alertes SOS n’arriveront pas',
    advice: 'Autorisez-les dans les réglages du téléphone.',
  },
  noToken: {
    title: 'Notifications indisponibles : les alertes SOS n’arriveront pas',
    advice:
      'Le service de notifications du téléphone ne répond pas. Vérifiez sa connexion; Mitaine réessaie automatiquement.',
  },
  off: {
    title: 'En mode silencieux, un SOS pourrait ne pas sonner',
    advice:
      'Dans les réglages de notifications, activez le son et laissez les SOS ignorer le mode Ne pas déranger (sur iPhone : Alertes critiques).',
  },
  never: {
    title: 'En mode silencieux, un SOS ne sonnera pas',
    advice:
      'Gardez la sonnerie activée et autorisez Mitaine dans vos modes de concentration.',
  },
  rings: {
    title: 'Un SOS peut sonner même en mode silencieux',
    advice: 'Les notifications sont autorisées.',
  },
};
