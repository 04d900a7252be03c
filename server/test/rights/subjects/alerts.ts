import { ok } from '../../http-client';
import { MEMBERS, SOS_ANSWERERS, WITH_LOCATION } from '../people';

const ALERTS = '/families/:familyId/alerts';
/** The one exception to `canSeeLocation`. */
const DURING_SOS = { alsoLocates: ['emergencyContact'] };

async function newSos({ link, admin, path }) {
  await link.pressSos();
  const [alert] = await ok(admin.get(`${path}/alerts`));
  await link.sendFix();
  return alert.id;
}

export const arrange = newSos;
export const records = { alertId: newSos };

export const routes = {
  [`GET ${ALERTS}`]: { allow: MEMBERS, ...DURING_SOS },
  [`GET ${ALERTS}/summary`]: { allow: MEMBERS, ...DURING_SOS },
  [`POST ${ALERTS}/read`]: { allow: MEMBERS },
  [`GET ${ALERTS}/:alertId`]: { allow: MEMBERS, ...DURING_SOS },
  [`GET ${ALERTS}/:alertId/positions`]: {
    allow: [...WITH_LOCATION, 'emergencyContact'],
    ...DURING_SOS,
  },
  [`POST ${ALERTS}/:alertId/acknowledge`]: {
    allow: SOS_ANSWERERS,
    ...DURING_SOS,
  },
};

export const events = {
  'alert.new': { heardBy: MEMBERS, cause: newSos, ...DURING_SOS },
  'sos.position': { heardBy: SOS_ANSWERERS, cause: newSos, ...DURING_SOS },
  'alert.changed': {
    heardBy: MEMBERS,
    cause: async family =>
      family.admin.post(
        `${family.path}/alerts/${await newSos(family)}/acknowledge`,
      ),
    ...DURING_SOS,
  },
  'alerts.read': {
    heardBy: ['withLocation'],
    cause: ({ withLocation, path }) => withLocation.post(`${path}/alerts/read`),
  },
};
