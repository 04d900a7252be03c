export const members = {
  title: 'Membres de la famille',
  families: 'Familles',
  familyOf: 'Famille {{name, de}}',
  people_one: '{{count}} personne',
  people_other: '{{count}} personnes',
  receiveSos_one: '{{count}}\u00A0reçoit les SOS',
  receiveSos_other: '{{count}}\u00A0reçoivent les SOS',
  you: '{{name}} (vous)',
  invite: 'Inviter un proche',
  edit: 'Modifier l’accès',
  alone:
    'Invitez l’autre parent, un grand-parent ou la personne qui garde votre enfant. Vous décidez qui voit\u00A0quoi.',
  full: 'Une famille compte {{limit}} personnes au plus, invitations comprises.',
  readOnly: 'Seuls les admins peuvent inviter quelqu’un ou modifier un accès.',
  adminsTakeOver: 'Les admins recevront désormais les SOS.',
  lost: 'Vous ne faites plus partie de la famille {{name, de}}.',
  roles: { admin: 'Admin', member: 'Membre' },
  relations: {
    parent: 'Parent',
    grandparent: 'Grand-parent',
    caregiver: 'Gardienne ou gardien',
    other: 'Autre',
  },
  chips: {
    location: 'Position',
    noLocation: 'Sans position',
    sos: 'SOS',
    ends: 'Fin : {{when}}',
  },
  form: {
    emailHint:
      'L’invitation ne fonctionnera que pour le compte qui a cette adresse.',
    language: 'Langue de l’invitation',
    relation: 'Lien avec l’enfant',
    role: 'Rôle',
    adminDetail: 'Gère les montres, les zones et les membres.',
    memberDetail: 'Consulte les réglages sans les modifier.',
    location: 'Voit la position',
    adminsSee: 'Un admin la voit toujours.',
    sos: 'Contact d’urgence',
    sosDetail: 'Reçoit les SOS.',
    temporary: 'Accès temporaire',
    temporaryDetail: 'Prend fin automatiquement.',
    end: { date: 'Dernier jour', time: 'Heure de fin' },
    send: 'Envoyer l’invitation',
  },
  summary: {
    both: 'Cette personne verra la position et les trajets des enfants, et recevra leurs SOS.',
    locationOnly:
      'Cette personne verra la position et les trajets des enfants, mais ne recevra pas leurs SOS.',
    sosOnly:
      'Cette personne recevra les SOS, et ne verra la position que lors d’un SOS, pendant 30 minutes.',
    neither:
      'Cette personne pourra écrire à la famille, sans voir la position ni recevoir les SOS.',
  },
  pending: {
    title: 'Invitations en attente',
    expires: 'Échéance : {{when}}',
    expired: 'Expirée',
    resend: 'Renvoyer l’invitation',
    resent: 'Un nouveau lien est en route. L’ancien ne fonctionne plus.',
    accessOver: 'Cet accès a déjà pris fin. Envoyez une nouvelle invitation.',
    cancel: 'Annuler l’invitation',
    cancelTitle: 'Annuler cette invitation?',
    cancelMessage: 'Le lien envoyé à {{email}} ne fonctionnera plus.',
    cancelConfirm: 'Oui, l’annuler',
    keep: 'La garder',
  },
  remove: {
    action: 'Retirer de la famille',
    title: 'Retirer {{name}}?',
    message:
      'Cette personne perdra aussitôt l’accès aux enfants et aux conversations, et sera retirée des contacts des montres.',
    confirm: 'Retirer',
  },
  leave: {
    action: 'Quitter la famille',
    title: 'Quitter cette famille?',
    message:
      'Vous perdrez l’accès aux enfants, à leurs SOS et aux conversations. Il faudra une nouvelle invitation pour revenir.',
    confirm: 'Quitter',
  },
};

export const invitation = {
  title: 'Invitation',
  entry: 'J’ai reçu une invitation',
  waiting:
    'Une invitation vous attend. Utilisez l’adresse courriel qui l’a reçue.',
  pasteIntro:
    'Touchez le lien dans le courriel d’invitation, ou collez-le ici.',
  link: 'Lien d’invitation',
  linkHint: 'Pas de courriel? Demandez à la famille d’inviter {{email}}.',
  from: '{{name}} vous invite dans sa famille',
  shared:
    'La famille verra votre prénom. Ses admins verront aussi votre courriel.',
  access: 'Votre accès',
  accept: 'Accepter l’invitation',
  switchAccount: 'Changer de compte',
  otherLink: 'Coller un autre lien',
  invite_expired: {
    title: 'Cette invitation a expiré',
    advice: 'Demandez à la famille de vous la renvoyer.',
  },
  invite_used: {
    title: 'Cette invitation a déjà été utilisée',
    advice:
      'Un lien ne sert qu’une fois. Si vous n’êtes pas dans la famille, demandez-en un nouveau.',
  },
  unknown_invite: {
    title: 'Cette invitation n’est plus valide',
    advice:
      'Elle a été annulée ou remplacée. Cherchez un courriel plus récent, ou demandez-en une nouvelle.',
  },
  wrong_account: {
    title: 'Cette invitation est pour un autre compte',
    advice:
      'Vous utilisez le compte {{email}}. Connectez-vous avec l’adresse qui a reçu l’invitation.',
  },
};
