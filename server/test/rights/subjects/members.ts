import { addMember } from '../../fixtures';
import { ADMIN, MEMBERS } from '../people';

export const records = {
  userId: async family => (await addMember(family.server, family)).id,
};

export const routes = {
  'GET /families/:familyId/members': { allow: MEMBERS },
  'PATCH /families/:familyId/members/:userId': {
    allow: ADMIN,
    body: () => ({ canSeeLocation: true }),
  },
  'DELETE /families/:familyId/members/:userId': { allow: ADMIN },
};

export const events = {
  'family.changed': {
    heardBy: MEMBERS,
    cause: ({ admin, watch }) => admin.patch(watch.path, { childName: 'Zoé' }),
  },
  'rights.changed': {
    heardBy: ['withoutLocation'],
    cause: ({ admin, path, withoutLocation }) =>
      admin.patch(`${path}/members/${withoutLocation.id}`, {
        relation: 'other',
      }),
  },
};
