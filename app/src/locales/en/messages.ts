import type { messages as fr } from '../fr/messages';

export const messages: typeof fr = {
  title: 'Chats',
  shortcut: 'Message',
  children: 'Children',
  adults: 'Among adults',
  group: 'Family',
  groupOf: '{{name}}’s family',
  you: 'You',
  from: '{{name}}: {{text}}',
  none: 'No messages yet',
  unread_one: '{{count}} unread message',
  unread_other: '{{count}} unread messages',
  closed: {
    title: 'Chat unavailable',
    notAContact:
      'To message {{name}}, ask an admin to add you to the watch’s contacts.',
    gone: 'This chat no longer exists. Your others are in the Chats tab.',
  },
  empty: {
    child: 'Write to {{name}}, or send a voice message or a photo.',
    group: 'Write to the family’s adults. Watches do not get these messages.',
  },
  kinds: { voice: 'Voice message ({{length}})', photo: 'Photo' },
  missedCall: { voice: 'Missed call', video: 'Missed video call' },
  unansweredCall: { voice: 'Unanswered call', video: 'Unanswered video call' },
  states: {
    queued: 'Queued',
    sent: 'Sent',
    delivered: 'Delivered',
    failed: 'Failed',
  },
  link: { online: 'Online', offline: 'Offline' },
  inClass: 'In class: your messages will arrive at {{time}}.',
  watchAway: 'The watch is offline. Your messages will arrive once it is back.',
  olderFailed: 'Older messages could not be loaded.',
  toNewest: 'Go to the latest message',
  discard: {
    title: 'Delete this message?',
    message: 'It was not sent, and will be lost.',
  },
  compose: {
    label: 'Message',
    send: 'Send',
    length: '{{length}} of {{most}} characters',
    tooLong: 'Too long: {{length}} of {{most}} characters.',
    notSaved:
      'This message could not be saved. Free some space on the phone, then try again.',
  },
  voice: {
    record: 'Record a voice message',
    recording: 'Recording',
    ready: 'Ready to send',
    cancel: 'Cancel the recording',
    denied:
      'Mitaine has no access to the microphone. Allow it in the phone’s settings.',
    failed: 'The recording did not work. Try again.',
    play: 'Play the voice message, {{length}}',
    pause: 'Pause, {{length}}',
    unplayable: 'Could not be played. Tap to try again.',
  },
  photo: {
    add: 'Send a photo',
    chosen: 'Photo to send',
    another: 'Choose another photo',
    of: 'Photo from {{name}}',
    open: 'Enlarge the photo from {{name}}',
    unavailable: 'Photo not loaded. Tap to try again.',
  },
};
