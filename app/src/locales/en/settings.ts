import type { settings as fr } from '../fr/settings';

export const settings: typeof fr = {
  title: 'Settings',
  account: 'Account',
  language: 'Language',
  watches: 'Watches',
  addWatch: 'Add a watch',
  addWatchDetail: 'With its QR code',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'This phone will no longer show your child’s location or receive their alerts.',
    unsent_one: '{{count}} unsent item will wait until you sign in again.',
    unsent_other: '{{count}} unsent items will wait until you sign in again.',
  },
  refused: {
    message: '{{label}}: change not saved',
    noRoom: 'Free some space on the phone, then try again.',
    dismiss: 'Discard',
  },
};
