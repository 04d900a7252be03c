import { localTime } from '../../../src/watches/local-time';
import { WITH_LOCATION } from '../people';

export const routes = {
  'GET /families/:familyId/watches/:watchId/history': {
    allow: WITH_LOCATION,
    query: ({ server, watch }) =>
      `?day=${localTime(server.clock.now(), watch.timeZone).format('YYYY-MM-DD')}`,
  },
};
