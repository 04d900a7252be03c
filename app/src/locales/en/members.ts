import type * as fr from '../fr/members';

export const members: typeof fr.members = {
  title: 'Family members',
  families: 'Families',
  familyOf: '{{name}}’s family',
  people_one: '{{count}} person',
  people_other: '{{count}} people',
  receiveSos_one: '{{count}}\u00A0receives SOS',
  receiveSos_other: '{{count}}\u00A0receive SOS',
  you: '{{name}} (you)',
  invite: 'Invite someone',
  edit: 'Edit access',
  alone:
    'Invite the other parent, a grandparent or a caregiver. You decide who sees what.',
  full: 'A family has {{limit}} people at most, invitations included.',
  readOnly: 'Only admins can invite someone or change their access.',
  adminsTakeOver: 'The admins will receive SOS alerts from now on.',
  lost: 'You are no longer in {{name}}’s family.',
  roles: { admin: 'Admin', member: 'Member' },
  relations: {
    parent: 'Parent',
    grandparent: 'Grandparent',
    caregiver: 'Caregiver',
    other: 'Other',
  },
  chips: {
    location: 'Location',
    noLocation: 'No location',
    sos: 'SOS',
    ends: 'Until {{when}}',
  },
  form: {
    emailHint:
      'The invitation will only work for the account with this address.',
    language: 'Language of the invitation',
    relation: 'Relationship to the child',
    role: 'Role',
    adminDetail: 'Manages watches, zones and members.',
    memberDetail: 'Can see the settings, but not change them.',
    location: 'Sees the location',
    adminsSee: 'An admin always does.',
    sos: 'Emergency contact',
    sosDetail: 'Receives SOS alerts.',
    temporary: 'Temporary access',
    temporaryDetail: 'Ends automatically.',
    end: { date: 'Last day', time: 'Ends at' },
    send: 'Send the invitation',
  },
  summary: {
    both: 'This person will see where the children are and have been, and receive their SOS.',
    locationOnly:
      'This person will see where the children are and have been, but will not receive their SOS.',
    sosOnly:
      'This person will receive SOS alerts, and see the location only after an SOS, for 30 minutes.',
    neither:
      'This person can write to the family, but will not see the location or receive SOS alerts.',
  },
  pending: {
    title: 'Pending invitations',
    expires: 'Valid until {{when}}',
    expired: 'Expired',
    resend: 'Resend the invitation',
    resent: 'A new link is on its way. The old one no longer works.',
    accessOver: 'This access has already ended. Send a new invitation.',
    cancel: 'Cancel the invitation',
    cancelTitle: 'Cancel this invitation?',
    cancelMessage: 'The link sent to {{email}} will stop working.',
    cancelConfirm: 'Yes, cancel it',
    keep: 'Keep it',
  },
  remove: {
    action: 'Remove from the family',
    title: 'Remove {{name}}?',
    message:
      'They will lose access to the children and the chats at once, and be taken out of the watches’ contacts.',
    confirm: 'Remove',
  },
  leave: {
    action: 'Leave the family',
    title: 'Leave this family?',
    message:
      'You will lose access to the children, their SOS and the chats. You will need a new invitation to come back.',
    confirm: 'Leave',
  },
};

export const invitation: typeof fr.invitation = {
  title: 'Invitation',
  entry: 'I was invited',
  waiting:
    'An invitation is waiting for you. Use the email address that received it.',
  pasteIntro: 'Tap the link in the invitation email, or paste it here.',
  link: 'Invitation link',
  linkHint: 'No email? Ask the family to invite {{email}}.',
  from: '{{name}} invites you to join their family',
  shared:
    'The family will see your first name. Its admins will also see your email address.',
  access: 'Your access',
  accept: 'Accept the invitation',
  switchAccount: 'Switch account',
  otherLink: 'Paste another link',
  invite_expired: {
    title: 'This invitation has expired',
    advice: 'Ask the family to send it again.',
  },
  invite_used: {
    title: 'This invitation was already used',
    advice:
      'A link works only once. If you are not in the family, ask for a new one.',
  },
  unknown_invite: {
    title: 'This invitation is no longer valid',
    advice:
      'It was cancelled or replaced. Look for a newer email, or ask for a new one.',
  },
  wrong_account: {
    title: 'This invitation is for another account',
    advice:
      'You are signed in as {{email}}. Sign in with the address that received the invitation.',
  },
};
