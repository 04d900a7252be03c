import { invite, inviteForm } from '../../invitations';
import { ADMIN, ANYONE } from '../people';

// One address, so that the family never fills up.
async function soleInvite(family) {
  await family.server.sql(
    'delete from invites where family_id = $1 and email = $2',
    [family.id, 'kim@example.ca'],
  );
  return invite(family.server, family, { email: 'kim@example.ca' });
}

export const records = {
  inviteId: async family => (await soleInvite(family)).id,
};

export const routes = {
  'GET /families/:familyId/invites': { allow: ADMIN },
  'POST /families/:familyId/invites': {
    allow: ADMIN,
    body: () => inviteForm(),
  },
  'PATCH /families/:familyId/invites/:inviteId': {
    allow: ADMIN,
    body: () => ({ canSeeLocation: true }),
  },
  'POST /families/:familyId/invites/:inviteId/resend': { allow: ADMIN },
  'DELETE /families/:familyId/invites/:inviteId': { allow: ADMIN },
  'GET /invite/:token': {
    allow: ANYONE,
    records: { token: ({ invitee }) => invitee.invitation.token },
  },
  'POST /invites/check': {
    allow: ['invitee'],
    hidden: true,
    body: ({ invitee }) => ({ token: invitee.invitation.token }),
  },
  // Someone else's link. With their own, the invitee would be an outsider no more.
  'POST /invites/accept': {
    allow: [],
    hidden: true,
    body: async family => ({ token: (await soleInvite(family)).token }),
  },
};
