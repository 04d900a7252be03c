import { DAY } from '@mitaine/contract';
import { aContact, addTo, anAlarm, aSchedule } from '../../watch-settings';
import { ADMIN, MEMBERS, WITH_LOCATION } from '../people';

const WATCH = '/families/:familyId/watches/:watchId';
let serial = 10;

function listRoutes(list, draft) {
  const records = {
    itemId: async family => (await addTo(family, list, draft(family))).id,
  };
  return {
    [`POST ${WATCH}/${list}`]: { allow: ADMIN, body: draft },
    [`GET ${WATCH}/${list}`]: { allow: MEMBERS },
    [`PATCH ${WATCH}/${list}/:itemId`]: { allow: ADMIN, records, body: draft },
    [`DELETE ${WATCH}/${list}/:itemId`]: { allow: ADMIN, records },
  };
}

function aDayOff({ server }) {
  const day = server.clock.ago(-++serial * DAY).slice(0, 10);
  return { firstDay: day, lastDay: day };
}

export const routes = {
  // Before any class schedule, during which a watch does not ring.
  [`POST ${WATCH}/ring`]: { allow: WITH_LOCATION },
  ...listRoutes('contacts', () =>
    aContact({ phone: `514 555-0${100 + ++serial}` }),
  ),
  ...listRoutes('alarms', () => anAlarm()),
  ...listRoutes('class-schedules', () => aSchedule()),
  ...listRoutes('days-off', aDayOff),
  [`GET ${WATCH}/sync`]: { allow: MEMBERS },
  [`POST ${WATCH}/sync`]: { allow: ADMIN },
};
