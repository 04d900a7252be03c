import type { common as fr } from '../fr/common';

export const common: typeof fr = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  save: 'Save',
  retry: 'Retry',
  loading: 'Loading',
  loadFailed: 'This could not be loaded',
  today: 'Today',
  yesterday: 'Yesterday',
  yesterdayAt: 'yesterday at {{time}}',
  ago: '{{span}} ago',
  at: 'at {{time}}',
  dayAt: '{{day}} at {{time}}',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  chooseChild: 'Choose a child',
  connection: {
    offline: 'No connection',
    slow: 'Slow connection',
    outdated: 'This may be out of date.',
  },
  waiting: 'Waiting to be sent',
  sync: {
    pending: 'Sending to the watch',
    synced: 'On the watch',
    failed: 'Not on the watch yet',
  },
  leave: {
    title: 'Leave without saving?',
    message: 'What you typed will be lost.',
    confirm: 'Leave',
    cancel: 'Stay',
  },
};
