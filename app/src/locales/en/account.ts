import type * as fr from '../fr/account';

export const account: typeof fr.account = {
  name: 'First name',
  unconfirmed: {
    title: 'Confirm your email',
    detail:
      'Open the link that we sent to {{email}}. We use this address for SOS alerts and password resets.',
    resend: 'Resend',
    correct: 'Change email',
    resent: 'A new link is on its way. Check your junk folder too.',
  },
  email: {
    title: 'Change your email',
    new: 'New email',
    intro:
      'You sign in with {{email}}. We will notify that address, and send a confirmation link to the new one.',
  },
  password: {
    current: 'Current password',
    intro:
      'This phone stays signed in. All your other phones will be signed out.',
    forgot: 'Forgot it? Sign out, then ask for a code by email.',
    done: 'Your password has been changed',
    doneDetail:
      'Sign in again on your other phones so that they receive alerts.',
  },
  phones: {
    title: 'Signed-in phones',
    current: 'This phone',
    others: 'Other phones',
    unnamed: 'Unnamed phone',
    since: 'Signed in: {{when}}',
    end: 'Sign out {{name}}',
    endTitle: 'Sign out {{name}}?',
    endMessage:
      'That phone will no longer show your child’s location or receive their alerts, even an SOS.',
    endAction: 'Sign it out',
    alone: 'No other phone is signed in to your account.',
    advice:
      'Don’t recognize one? Change your password, which signs out all the others.',
  },
  notifications: {
    title: 'Notifications',
    detail: 'Zones, battery and messages',
    always: 'Always on',
    chosen: 'Your choice',
    sos: 'SOS and calls',
    sosDetail: 'These cannot be turned off in Mitaine.',
    sosNotContact:
      'You receive a child’s SOS only if a family admin makes you an emergency contact.',
    zoneEnter: 'Arriving in a zone',
    zoneExit: 'Leaving a zone',
    notArrived: 'Missed arrival',
    watchSilent: 'No signal from a watch',
    lowBattery: 'Low battery',
    messages: 'Messages',
    needsLocation:
      'Zone, arrival, signal and battery notifications come only for a child whose location you may see.',
    footnote:
      'These choices apply to all your phones. What you turn off still shows in the app.',
  },
};

export const childProfile: typeof fr.childProfile = {
  title: 'Child’s profile',
  detail: 'Profile and pairing',
  readOnly: 'Managed by a family admin',
  timeZone: 'Time zone',
  timeZoneHint: 'Alarms, class mode and history follow this time.',
  ofPhone: 'Same as this phone',
  zones: {
    'America/St_Johns': 'Newfoundland (St. John’s)',
    'America/Halifax': 'Atlantic (Halifax, Moncton)',
    'America/Blanc-Sablon': 'Lower North Shore (Blanc-Sablon)',
    'America/Toronto': 'Eastern (Montréal, Toronto)',
    'America/Atikokan': 'Atikokan, Coral Harbour',
    'America/Winnipeg': 'Manitoba (Winnipeg)',
    'America/Regina': 'Saskatchewan (Regina)',
    'America/Edmonton': 'Alberta (Edmonton, Calgary)',
    'America/Dawson_Creek': 'Dawson Creek, Creston',
    'America/Vancouver': 'British Columbia (Vancouver)',
    'America/Whitehorse': 'Yukon (Whitehorse)',
    'America/Inuvik': 'Northwest Territories (Inuvik)',
    'America/Cambridge_Bay': 'Nunavut (Cambridge Bay)',
    'America/Rankin_Inlet': 'Nunavut (Rankin Inlet)',
    'America/Iqaluit': 'Nunavut (Iqaluit)',
  },
};
