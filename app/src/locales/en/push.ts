import type { push as fr } from '../fr/push';

export const push: typeof fr = {
  channels: {
    sos: 'SOS',
    call: 'Calls',
    alert: 'Safety alerts',
    notice: 'Messages and battery',
    silent: 'Silent notices',
  },
  thisPhone: 'This phone',
  allow: 'Turn on',
  details: 'Details',
  openSettings: 'Settings',
  understood: 'Got it',
  denied: {
    title: 'Notifications are off: SOS alerts will not arrive',
    advice: 'Allow them in the phone’s settings.',
  },
  noToken: {
    title: 'Notifications are unavailable: SOS alerts will not arrive',
    advice:
      'The phone’s notification service is not answering. Check its connection; Mitaine keeps trying.',
  },
  off: {
    title: 'An SOS may not ring while this phone is silenced',
    advice:
      'In the notification settings, turn sound on and let SOS override Do Not Disturb (on iPhone: Critical Alerts).',
  },
  never: {
    title: 'An SOS will not ring while this phone is silenced',
    advice: 'Keep the ringer on, and allow Mitaine in each Focus that you use.',
  },
  rings: {
    title: 'An SOS can ring even while this phone is silenced',
    advice: 'Notifications are allowed.',
  },
};
