import { ok } from '../../http-client';
import { ADMIN, SOS_ANSWERERS, WITH_LOCATION } from '../people';

const FAMILY = '/families/:familyId';

export const arrange = async ({ admin, watch, link }) => {
  await ok(admin.post(`${watch.path}/follow`, { minutes: 30 }));
  await link.sendFix();
};

export const records = {
  practiceId: async ({ admin, path }) =>
    (await ok(admin.post(`${path}/sos-test`))).id,
};

export const routes = {
  [`GET ${FAMILY}/watches/:watchId/follow`]: { allow: WITH_LOCATION },
  [`POST ${FAMILY}/watches/:watchId/follow`]: {
    allow: WITH_LOCATION,
    body: () => ({ minutes: 10 }),
  },
  [`GET ${FAMILY}/sos-readiness`]: { allow: SOS_ANSWERERS },
  [`GET ${FAMILY}/sos-test`]: { allow: SOS_ANSWERERS },
  [`POST ${FAMILY}/sos-test`]: { allow: ADMIN },
  [`POST ${FAMILY}/sos-test/:practiceId/confirm`]: { allow: SOS_ANSWERERS },
  [`GET ${FAMILY}/activity`]: { allow: ADMIN },
};
