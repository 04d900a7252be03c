import type * as fr from '../fr/readiness';

export const practice: typeof fr.practice = {
  title: 'Practice SOS',
  start: 'Send a practice SOS',
  last: 'Last practice',
  ask: {
    title: 'Send a practice SOS?',
    message:
      'Each emergency contact’s phone will sound as for a real SOS, perhaps even when silenced. The message will say that it is a practice.',
    confirm: 'Send',
  },
  banner: 'Practice: SOS test',
  bannerDetail: 'Tap to confirm',
  onlyATest: 'This is a practice SOS, not a real one',
  real: 'A real SOS is under way',
  realDetail: 'The SOS from {{name}} is not a practice.',
  openReal: 'Open the SOS',
  startedBy: 'Started by {{name}}',
  tally_one: '{{count}} of {{total}} has confirmed',
  tally_other: '{{count}} of {{total}} have confirmed',
  confirmed: 'Confirmed',
  unconfirmed: 'Has not confirmed',
  confirm: 'I received it',
  advice:
    'If a phone did not sound, it would not sound for a real SOS either. Check its volume and its notification settings.',
  none: 'No recent practice',
  noneHelp: 'An admin can send one from SOS readiness.',
};

export const readiness: typeof fr.readiness = {
  group: 'Safety',
  title: 'SOS readiness',
  summary_one: 'Emergency contacts ready: {{count}}\u00A0of\u00A0{{total}}',
  summary_other: 'Emergency contacts ready: {{count}}\u00A0of\u00A0{{total}}',
  basis:
    'Based on what each phone reported when Mitaine was last opened on it. Send a practice SOS to be sure.',
  ready: 'Ready',
  toFix: 'Needs attention',
  fix: 'Fix',
  phone: 'Phone registered',
  allowed: 'Notifications allowed',
  canCall: 'Can call {{name}}',
  noPhone: {
    title: 'No phone registered',
    advice:
      'An SOS would come by email only. They need to sign in to Mitaine on a phone.',
  },
  denied: {
    title: 'Notifications are off',
    advice:
      'An SOS would not ring. They must be allowed for Mitaine in the phone’s settings.',
  },
  unused: {
    title: 'App not opened for two months',
    advice:
      'The phone may put it to sleep, and an SOS would not ring. Opening Mitaine is enough.',
  },
  silenced: {
    title: 'May not ring when silenced',
    advice:
      'It is best to let SOS override Do Not Disturb, or to keep the ringer on.',
  },
  no_contact: {
    title: 'Cannot call {{name}}',
    advice: 'An admin must add them to the watch’s contacts.',
  },
  voice_off: {
    title: 'Cannot call {{name}}',
    advice: 'An admin must allow their voice calls.',
  },
  not_synced: {
    title: 'Contact not up to date on {{name}}’s watch',
    advice: 'The watch must be on, and have coverage.',
  },
};
