import type { calls as fr } from '../fr/calls';

export const calls: typeof fr = {
  shortcut: { voice: 'Call', video: 'Video' },
  kind: { voice: 'Voice call', video: 'Video call' },
  callChild: 'Call child',
  setUp: 'Set up calls',
  addSelf: 'Add yourself as a contact to call',
  incoming: { voice: 'Incoming voice call', video: 'Incoming video call' },
  stage: {
    preparing: 'Calling…',
    ringing: 'Waiting for an answer…',
    connecting: 'Connecting…',
    reconnecting: 'Reconnecting…',
  },
  private: 'Encrypted, never recorded',
  answer: 'Answer',
  decline: 'Decline',
  hangUp: 'Hang up',
  mute: 'Mute',
  speaker: 'Speaker',
  flip: 'Flip camera',
  redial: 'Call again',
  minimize: 'Minimize the call',
  return: 'Return to the call',
  theirPicture: 'The watch’s picture',
  camera: { user: 'Your front camera', environment: 'Your back camera' },
  noCamera:
    'You can be heard but not seen. Allow the camera in the phone’s settings.',
  outcome: {
    ended: 'Call ended',
    elsewhere: 'Answered on another phone',
    unavailable: 'Watch unavailable',
    declined: 'Call declined',
    busy: 'The watch is busy',
    inClass: 'The watch is in class mode',
    notAllowed: 'Call not allowed',
    lost: 'The call was cut off',
    offline: 'No connection',
    failed: 'The call did not go through',
    microphone: 'The microphone is needed',
  },
  advice: {
    unavailable: 'Nobody answered. The watch may be off or out of coverage.',
    declined: 'Call again a little later, or leave a message.',
    busy: 'It is on another call. Try again in a moment.',
    inClass:
      'Only emergency contacts can call during class. A message will be delivered afterwards.',
    notAllowed:
      'An admin of the family can allow your calls in the watch’s contacts.',
    lost: 'Your phone or the watch lost its network.',
    offline: 'Check your Wi-Fi or mobile data, then call again.',
    failed: 'Something went wrong on our side. Try again.',
    microphone:
      'Allow the microphone for Mitaine in the phone’s settings, then call again.',
  },
};
