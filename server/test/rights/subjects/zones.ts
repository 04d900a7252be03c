import { ok } from '../../http-client';
import { HOME } from '../../watch-client';
import { ADMIN, MEMBERS, WITH_LOCATION } from '../people';

const draft = () => ({ name: 'Maison', ...HOME, radiusM: 200 });

export const arrange = ({ admin, path }) =>
  ok(admin.post(`${path}/zones`, draft()));

export const records = {
  zoneId: async family => (await arrange(family)).id,
};

export const routes = {
  'GET /families/:familyId/zones': { allow: MEMBERS },
  'POST /families/:familyId/zones': { allow: ADMIN, body: draft },
  'PATCH /families/:familyId/zones/:zoneId': {
    allow: ADMIN,
    body: () => ({ radiusM: 300 }),
  },
  'DELETE /families/:familyId/zones/:zoneId': { allow: ADMIN },
  'GET /families/:familyId/zone-states': { allow: WITH_LOCATION },
  'GET /families/:familyId/alerts/:alertId': {
    allow: WITH_LOCATION,
    hidden: true,
    records: { alertId: leaveAndReturn },
  },
};

/** Answers the id of the last alert that it raises. */
async function leaveAndReturn({ link, admin, path }) {
  for (const north of [0.02, 0.0201, 0, 0.0001])
    await link.sendFix({ lat: HOME.lat + north });
  const [alert] = await ok(admin.get(`${path}/alerts`));
  return alert.id;
}

export const events = {
  'zone.crossed': { heardBy: WITH_LOCATION, cause: leaveAndReturn },
  'alert.new': { heardBy: WITH_LOCATION, cause: leaveAndReturn },
};
