import type * as fr from '../fr/contacts';

export const contacts: typeof fr.contacts = {
  title: 'Contacts',
  titleOf: 'Contacts for {{name}}',
  used: '{{used}} of {{limit}}',
  intro:
    'Only these people can reach the watch. The SOS alert goes to the app, never to a plain phone number.',
  none: 'No contacts yet',
  noneHelp: 'Nobody can call {{name}} until a contact is added.',
  add: 'Add a contact',
  new: 'New contact',
  edit: 'Edit contact',
  deleteMessage:
    'This person and your child will no longer be able to call each other.',
  newcomer: {
    title: '{{name}} has joined the family',
    detail: 'Add them as a contact so that they can call and message {{name}}.',
    add: 'Add',
    decline: 'No thanks',
  },
  missing: {
    title: 'Members to add',
    add: 'Add {{name}}',
    detail: 'Only contacts can call',
  },
  link: 'Link to a family member',
  linkHint: 'A linked member can call and message from the app.',
  noLink: 'None: a plain phone number',
  name: 'Name on the watch',
  phone: 'Phone number',
  relation: 'Relationship to the child',
  relations: {
    parent: 'Parent',
    grandparent: 'Grandparent',
    relative: 'Relative',
    caregiver: 'Caregiver',
    friend: 'Friend',
    other: 'Other',
  },
  permissions: 'Permissions',
  voice: 'Voice calls',
  video: 'Video calls',
  emergency: 'Watch’s emergency contact',
  emergencyDetail: 'Can call in class. The watch calls them after an SOS.',
  marks: {
    voice: 'Voice',
    video: 'Video',
    noCalls: 'No calls',
    emergency: 'Even in class',
    sos: 'Gets SOS',
    noSos: 'No SOS alert',
  },
  sos: {
    already:
      '{{name}} receives SOS alerts in the app. That is set in Family members.',
    will: '{{name}} will also receive SOS alerts in the app, with the child’s position.',
    not: '{{name}} does not receive SOS alerts.',
    never: 'A plain phone number does not get the SOS alert.',
    neverHelp: 'For this person to get it, invite them in Family members.',
  },
};
