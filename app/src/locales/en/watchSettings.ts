import type * as fr from '../fr/watchSettings';

export const watchList: typeof fr.watchList = {
  readOnly: 'Only admins can change these settings.',
  setByAdmin: 'Read-only',
  watchGone: 'This watch is no longer paired with your family.',
  days: 'Days',
  edit: 'Edit {{name}}',
  deleteTitle: 'Delete “{{name}}”?',
  pending: 'A change is on its way to the watch.',
  failed: 'A change is not on the watch yet.',
  failedDetail: 'The watch will get it when it next connects.',
  removing: 'Being removed from the watch',
  stillThere: 'Deleted, but still on the watch',
  summary: {
    synced: 'up\u00A0to\u00A0date',
    pending: 'changes waiting',
    failed: 'changes not received',
  },
};

export const ring: typeof fr.ring = {
  title: 'Ring the watch',
  inClass: 'Not during class, which ends at {{time}}.',
  pending: 'Waiting for the watch…',
  away: 'The watch is offline. It will ring if it is back within 5 minutes.',
  synced: 'The watch is ringing for a minute.',
  failed: 'The watch did not answer. Tap to try again.',
};

export const setUp: typeof fr.setUp = {
  title: 'Finish setting up',
  contact: 'Add yourself as a contact',
  zone: 'Add a safe zone',
  invite: 'Invite someone',
  done: '{{step}}: done',
};

export const calendar: typeof fr.calendar = {
  tomorrow: 'tomorrow',
  first: '1',
  date: '{{month}} {{day}}',
  range: '{{first}} to {{last}}',
  rangeInMonth: '{{month}} {{day}} to {{last}}',
};
