import type * as fr from '../fr/yourData';

export const dataExport: typeof fr.dataExport = {
  title: 'Export my data',
  first: 'Export my data first',
  intro:
    'Get a copy of your data in one JSON file, to save or send wherever you like.',
  holds: 'In the file',
  account: 'Your account, consents, calls and activity',
  messages: 'Your chats, with their photos and voice messages',
  children: 'Members, zones, alerts and watch settings',
  positions: 'The last 7 days of positions and stops, if you can see them',
  lacks: 'Never in the file',
  secrets: 'Your password and the watches’ codes',
  others: 'Other members’ chats with the child',
  warning:
    'This file is not encrypted and can reveal where your child goes. Keep it somewhere safe.',
  start: 'Create the file',
  preparing: 'Preparing the file. Keep this screen open.',
  received: '{{megabytes}} MB so far',
  ready: 'Your file is ready.',
  share: 'Save or send',
  failed:
    'The export failed. Check your connection and free space, then try again.',
};

export const deleteAccount: typeof fr.deleteAccount = {
  title: 'Delete my account',
  intro: 'Deletion is immediate and cannot be undone.',
  soleAdmin:
    'This family has no other permanent admin, so it will close with your account.',
  handOver: {
    offer: 'To keep it going without you, make someone else an admin first.',
    title: 'Hand over',
    action: 'Make {{name}} an admin',
    question: 'Make {{name}} an admin?',
    meaning:
      '{{name}} will see the location and manage the watches and members, with no end date.',
    confirm: 'Make admin',
  },
  unpairs:
    '{{name}}’s watch will be unpaired and wiped. Its SOS will no longer work.',
  familyData:
    'The family’s positions, alerts, zones, chats and settings will be deleted.',
  membersTold: 'The other members will lose their access, and will be told.',
  leaves:
    'You will leave this family, which goes on without you. You will no longer be a contact on its watches.',
  yours: 'Deleted with your account',
  account: 'Your name, email address, password and preferences',
  messages:
    'Your messages, photos, voice messages and calls, on every member’s phone',
  phones: 'Your activity and your sign-ins, on all your phones',
  password: 'Your password, to confirm',
  question: 'Delete your account?',
  finalWithFamily:
    'Your family will close, and SOS will no longer work on its watches. This cannot be undone.',
  confirm: 'Delete',
  done: 'Your account and your data were deleted.',
};

export const unpair: typeof fr.unpair = {
  title: 'Unpair the watch',
  row: 'Unpair {{name}}’s watch',
  noSos: 'SOS will no longer work on {{name}}’s watch.',
  membersTold: 'Every member of the family will be told.',
  deleted: 'Deleted for good',
  positions: 'Positions, stops and alerts',
  messages:
    'Every member’s chats and calls with {{name}}, including photos and voice messages',
  settings: 'The child’s profile, contacts, alarms and class schedules',
  afterwards: 'Afterwards',
  wiped:
    'The watch wipes itself as soon as it is connected. Pairing it again takes a tap on the watch.',
  kept: 'Members, zones and the Family group stay.',
  typeName: 'Type “{{name}}” to confirm',
  confirm: 'Unpair and delete',
  done: '{{name}}’s watch was unpaired. Its SOS no longer works.',
};
