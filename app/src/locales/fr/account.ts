export const account = {
  name: 'Prénom',
  unconfirmed: {
    title: 'Confirmez votre courriel',
    detail:
      'Ouvrez le lien envoyé à {{email}}. C’est là que nous écrivons en cas de SOS ou de mot de passe oublié.',
    resend: 'Renvoyer',
    correct: 'Corriger',
    resent:
      'Un nouveau lien est en route. Vérifiez aussi vos courriels indésirables.',
  },
  email: {
    title: 'Changer de courriel',
    new: 'Nouveau courriel',
    intro:
      'Vous vous connectez avec {{email}}. Nous aviserons cette adresse du changement et enverrons un lien de confirmation à la nouvelle.',
  },
  password: {
    current: 'Mot de passe actuel',
    intro:
      'Ce téléphone restera connecté. Tous vos autres téléphones seront déconnectés.',
    forgot:
      'Vous l’avez oublié? Déconnectez-vous, puis demandez un code par courriel.',
    done: 'Votre mot de passe a été changé',
    doneDetail:
      'Reconnectez vos autres téléphones pour qu’ils reçoivent les alertes.',
  },
  phones: {
    title: 'Téléphones connectés',
    current: 'Ce téléphone',
    others: 'Autres téléphones',
    unnamed: 'Téléphone sans nom',
    since: 'Connexion\u00A0: {{when}}',
    end: 'Déconnecter {{name}}',
    endTitle: 'Déconnecter {{name}}?',
    endMessage:
      'Ce téléphone-là n’affichera plus la position de votre enfant et ne recevra plus ses alertes, même un SOS.',
    endAction: 'Déconnecter',
    alone: 'Aucun autre téléphone n’est connecté à votre compte.',
    advice:
      'Un téléphone vous est inconnu? Changez votre mot de passe\u00A0: tous les autres seront déconnectés.',
  },
  notifications: {
    title: 'Notifications',
    detail: 'Zones, pile et messages',
    always: 'Toujours activées',
    chosen: 'À votre choix',
    sos: 'SOS et appels',
    sosDetail: 'Impossible de les désactiver dans Mitaine.',
    sosNotContact:
      'Vous ne recevez le SOS d’un enfant que si un admin de sa famille vous nomme contact d’urgence.',
    zoneEnter: 'Arrivée dans une zone',
    zoneExit: 'Départ d’une zone',
    notArrived: 'Arrivée manquée',
    watchSilent: 'Montre sans signal',
    lowBattery: 'Pile faible',
    messages: 'Messages',
    needsLocation:
      'Les notifications de zone, d’arrivée, de signal et de pile n’arrivent que pour un enfant dont vous pouvez voir la position.',
    footnote:
      'Ces choix valent pour tous vos téléphones. Ce que vous désactivez reste visible dans l’application.',
  },
};

export const childProfile = {
  title: 'Profil de l’enfant',
  detail: 'Profil et jumelage',
  readOnly: 'Montre gérée par un admin',
  timeZone: 'Fuseau horaire',
  timeZoneHint:
    'Les alarmes, le mode classe et l’historique suivent cette heure.',
  ofPhone: 'Comme ce téléphone',
  zones: {
    'America/St_Johns': 'Terre-Neuve (St. John’s)',
    'America/Halifax': 'Atlantique (Halifax, Moncton)',
    'America/Blanc-Sablon': 'Basse-Côte-Nord (Blanc-Sablon)',
    'America/Toronto': 'Est (Montréal, Toronto)',
    'America/Atikokan': 'Atikokan, Coral Harbour',
    'America/Winnipeg': 'Manitoba (Winnipeg)',
    'America/Regina': 'Saskatchewan (Regina)',
    'America/Edmonton': 'Alberta (Edmonton, Calgary)',
    'America/Dawson_Creek': 'Dawson Creek, Creston',
    'America/Vancouver': 'Colombie-Britannique (Vancouver)',
    'America/Whitehorse': 'Yukon (Whitehorse)',
    'America/Inuvik': 'Territoires du Nord-Ouest (Inuvik)',
    'America/Cambridge_Bay': 'Nunavut (Cambridge Bay)',
    'America/Rankin_Inlet': 'Nunavut (Rankin Inlet)',
    'America/Iqaluit': 'Nunavut (Iqaluit)',
  },
};
