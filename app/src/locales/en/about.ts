import { DAY, LIMITS, MINUTE } from '@mitaine/contract';
import type * as fr from '../fr/about';
import { activity } from './activity';

export const about: typeof fr.about = {
  group: 'Help',
  title: 'About',
  version: 'Version {{version}}',
  support: {
    title: 'Support',
    detail: 'Our team in Quebec',
    emergency: 'In an emergency, call 911.',
    intro:
      'Our team is in Quebec and answers in French and English. We will never ask for your password.',
    call: 'Call us',
    write: 'Write to us',
    cannotOpen: 'This phone could not open it. Try from another app or device.',
    questions: 'Common questions',
    oldPosition: {
      question: 'Why is the marker grey?',
      answer:
        'The position is not recent. The watch may be off, out of battery or out of coverage. It catches up when it reconnects.',
    },
    noAlerts: {
      question: 'Why am I not getting alerts?',
      answer:
        'Check that your phone allows Mitaine’s notifications. For an SOS, a family admin must also make you an emergency contact.',
    },
    lostPhone: {
      question: 'What if I lose my phone?',
      answer:
        'Sign in on another one, then sign the lost phone out in Settings, under Signed-in phones.',
    },
  },
  credits: {
    title: 'Data and credits',
    map: {
      title: 'Map',
      credit: 'Google Maps. Map data ©\u00A0Google.',
    },
    addresses: {
      title: 'Street addresses',
      credit:
        'Adapted from Statistics Canada, National Address Register. This does not constitute an endorsement by Statistics Canada of this product. Contains information licensed under the Open Government Licence – Yukon. Municipal addresses: the cities’ open data, including Ville de Québec and Ville de Laval, CC\u00A0BY\u00A04.0.',
    },
    cities: {
      title: 'Cities and towns',
      credit: 'GeoNames (geonames.org), CC\u00A0BY\u00A04.0.',
    },
    postalAreas: {
      title: 'Postal areas',
      credit: 'AggData (aggdata.com).',
    },
    type: {
      title: 'Typeface and icons',
      credit: 'Inter, SIL Open Font License. Feather, MIT licence.',
    },
  },
};

export const privacyInfo: typeof fr.privacyInfo = {
  group: 'Your data',
  title: 'Privacy',
  detail: 'What we keep, and who sees it',
  summary: 'No advertising and no trackers. You decide who sees your child.',
  collected: {
    title: 'What we collect, and why',
    you: 'About you: your name, email, language, choices and the names of your phones, to run your account and alert you. The app never reads your phone’s location or address book.',
    child:
      'About your child, with a guardian’s consent: first name, birth year, an optional photo, and the watch’s number, positions, battery and SOS, so that the family can find them.',
    family:
      'About your family: its members, zones, contacts, schedules, alarms and messages, and who called when. Calls are never recorded, and nobody can listen through the watch unless the child answers.',
  },
  kept: {
    title: 'How long we keep it',
    places: `Positions and stops are kept for ${LIMITS.historyMs / DAY} days, alerts for ${LIMITS.alertLifeMs / DAY} days, and the activity log for ${LIMITS.activityMs / DAY} days. They are then erased.`,
    rest: 'Messages and settings stay until the watch is unpaired or the account is deleted. Either one erases them right away.',
  },
  seen: {
    title: 'Who sees it',
    location: `Only people whom an admin invites join the family. The location is seen by admins and by the members they allow. After an SOS, emergency contacts see where it was sent from, and the child’s position for ${LIMITS.sosWindowMs / MINUTE} minutes.`,
    log: activity.told,
    messages:
      'No other member can read your chat with the child. The Family group is read by its adults, from the day each one joins.',
  },
  hosted: {
    title: 'Where it is kept',
    where:
      'On our servers in Canada. We never sell your data, and never share it for advertising.',
    how: 'It travels encrypted between the app, the watch and our servers. Messages, voice clips and photos are also stored encrypted, with keys that we hold.',
  },
  others: {
    title: 'What Google and Apple receive',
    map: 'Google draws the map. It receives your phone’s Internet address, technical details about the phone and the area that you look at, which is often where your child is. We give it no name, zone or search.',
    scanner:
      'On Android, Google’s reader scans the watch’s QR code. It sends Google technical details about the phone and its own use, never the picture or the code.',
    push: 'Notifications pass through Apple or Google, and emails through your email provider. They hold first names, what happened and when, and a zone’s name: never coordinates, a street address or a message’s text.',
    abroad:
      'These companies may handle what they receive outside Quebec and Canada.',
  },
  rights: {
    title: 'Your rights',
    settings:
      'In Settings, at any time, you can get a copy of your data, correct it, withdraw your consent by unpairing the watch, or delete your account.',
    complain:
      'For a question or a complaint, write to our privacy officer, below. You can also turn to Quebec’s Commission d’accès à l’information or to the Office of the Privacy Commissioner of Canada.',
  },
  officer: 'Privacy officer',
};
