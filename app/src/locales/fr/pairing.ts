export const pairing = {
  title: 'Jumeler la montre',
  step: 'Étape {{step}} sur {{steps}}',
  scan: {
    intro: 'Retournez la montre et placez son code QR dans le cadre.',
    notOurs: 'Ce code QR n’est pas celui d’une montre Mitaine.',
    typeInstead: 'Saisir le code à la main',
  },
  manual: {
    intro: 'Saisissez l’IMEI et le code inscrits au dos de la montre.',
    cameraDenied:
      'Mitaine n’a pas accès à la caméra. Vous pouvez l’autoriser dans les réglages du téléphone.',
    imei: 'IMEI',
    imeiHint: '15 chiffres',
    code: 'Code de jumelage',
    codeHint: '6 lettres ou chiffres',
    scanInstead: 'Balayer le code\u00A0QR',
  },
  help: {
    title: 'Où trouver le code?',
    text: 'Retournez la montre. Le code QR est au dos du boîtier. L’IMEI de 15\u00A0chiffres et le code de jumelage de 6\u00A0caractères sont inscrits juste en dessous.',
  },
  alreadyPairedHelp:
    'Demandez à la personne qui l’a jumelée de vous inviter dans sa famille ou de la dissocier.',
  child: {
    heading: 'Qui portera cette montre?',
    name: 'Prénom de l’enfant',
    birthYear: 'Année de naissance',
    family: 'Famille',
  },
  photo: {
    title: 'Photo de l’enfant',
    add: 'Ajouter une photo (facultatif)',
    change: 'Changer la photo',
    camera: 'Prendre une photo',
    shutter: 'Prendre la photo',
    flip: 'Changer de caméra',
    library: 'Choisir dans mes photos',
    remove: 'Retirer la photo',
    denied:
      'Accès refusé. Autorisez-le dans les réglages du téléphone, ou continuez sans photo.',
    failed: 'Cette photo n’a pas pu être ouverte. Essayez-en une autre.',
  },
  consent: {
    heading: 'Votre consentement pour {{name}}',
    agree: 'J’ai lu et j’accepte',
    submit: 'Jumeler la montre',
  },
};
