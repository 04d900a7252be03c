export const auth = {
  email: 'Courriel',
  password: 'Mot de passe',
  passwordHint: '{{length}} caractères ou plus.',
  welcome: {
    tagline: 'Toujours un fil entre vous et\u00A0votre enfant.',
    start: 'Commencer',
    promise: 'Données hébergées au Canada, jamais\u00A0vendues',
  },
  signIn: {
    title: 'Connexion',
    intro: 'Connectez-vous pour retrouver votre famille.',
    submit: 'Se connecter',
    forgot: 'Mot de passe oublié?',
    newcomer: 'Première visite?',
  },
  signUp: {
    title: 'Créer un compte',
    intro: 'D’abord votre compte, ensuite la montre de votre enfant.',
    name: 'Votre prénom',
    nameHint: 'Votre famille le verra.',
    submit: 'Créer mon compte',
  },
  reset: {
    title: 'Mot de passe oublié',
    intro: 'Nous vous enverrons un code pour choisir un nouveau mot de passe.',
    send: 'Envoyer le code',
    codeTitle: 'Consultez vos courriels',
    codeIntro:
      'Si un compte existe pour {{email}}, nous venons d’y envoyer un code de {{digits}}\u00A0chiffres.',
    code: 'Code',
    codeHint:
      'Il est valide {{minutes}}\u00A0minutes. Vérifiez aussi vos courriels indésirables.',
    resend: 'Envoyer un nouveau code',
    resent: 'Un nouveau code est en route.',
    passwordTitle: 'Choisir un mot de passe',
    passwordIntro: 'Vos autres téléphones seront déconnectés.',
    password: 'Nouveau mot de passe',
    submit: 'Changer le mot de passe',
    done: 'Votre mot de passe a été changé. Utilisez-le pour vous connecter.',
  },
};
