import { pairWatch } from '../../fixtures';
import { ADMIN, SIGNED_IN } from '../people';

export const routes = {
  // The stranger has a child of their own.
  'GET /me/export': { allow: SIGNED_IN, alsoLocates: ['stranger'] },
  'DELETE /me': {
    allow: SIGNED_IN,
    body: () => ({ password: 'not theirs' }),
    status: 400,
  },
  'DELETE /families/:familyId/watches/:watchId': {
    allow: ADMIN,
    records: {
      watchId: async ({ server, admin, id }) =>
        (await pairWatch(server, admin, { familyId: id })).id,
    },
  },
};
