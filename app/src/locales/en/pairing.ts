import type { pairing as fr } from '../fr/pairing';

export const pairing: typeof fr = {
  title: 'Pair watch',
  step: 'Step {{step}} of {{steps}}',
  scan: {
    intro: 'Turn the watch over and place its QR code in the frame.',
    notOurs: 'This QR code is not from a Mitaine watch.',
    typeInstead: 'Enter the code by hand',
  },
  manual: {
    intro: 'Enter the IMEI and the code printed on the back of the watch.',
    cameraDenied:
      'Mitaine has no access to the camera. You can allow it in the phone’s settings.',
    imei: 'IMEI',
    imeiHint: '15 digits',
    code: 'Pairing code',
    codeHint: '6 letters or digits',
    scanInstead: 'Scan the QR code',
  },
  help: {
    title: 'Where is the code?',
    text: 'Turn the watch over. The QR code is on the back of the case. The 15-digit IMEI and the 6-character pairing code are printed just below\u00A0it.',
  },
  alreadyPairedHelp:
    'Ask the person who paired it to invite you to their family, or to unpair it.',
  child: {
    heading: 'Who will wear this watch?',
    name: 'Child’s first name',
    birthYear: 'Birth year',
    family: 'Family',
  },
  photo: {
    title: 'Child’s photo',
    add: 'Add a photo (optional)',
    change: 'Change the photo',
    camera: 'Take a photo',
    shutter: 'Take the photo',
    flip: 'Flip camera',
    library: 'Choose from my photos',
    remove: 'Remove the photo',
    denied:
      'Access was denied. Allow it in the phone’s settings, or continue without a photo.',
    failed: 'This photo could not be opened. Try another one.',
  },
  consent: {
    heading: 'Your consent for {{name}}',
    agree: 'I have read this and I agree',
    submit: 'Pair the watch',
  },
};
