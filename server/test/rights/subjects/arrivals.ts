import { ok } from '../../http-client';
import { addTo } from '../../watch-settings';
import { anArrival, drawSchool } from '../../rounds';
import { ADMIN, MEMBERS } from '../people';

const ARRIVALS = '/families/:familyId/watches/:watchId/arrivals';

async function draft(family) {
  const [zone] = await ok(family.admin.get(`${family.path}/zones`));
  return anArrival(zone ?? (await drawSchool(family)), { enabled: false });
}

const records = {
  itemId: async family =>
    (await addTo(family, 'arrivals', await draft(family))).id,
};

export const routes = {
  [`POST ${ARRIVALS}`]: { allow: ADMIN, body: draft },
  [`GET ${ARRIVALS}`]: { allow: MEMBERS },
  [`PATCH ${ARRIVALS}/:itemId`]: { allow: ADMIN, records, body: draft },
  [`DELETE ${ARRIVALS}/:itemId`]: { allow: ADMIN, records },
};
