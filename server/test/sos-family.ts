import { addMember, newFamily } from './fixtures';
import { ok } from './http-client';
import { connectWatch } from './watch-client';

/** An admin, Mamie who only receives SOS, Sam who has no right, and the watch's link. */
export async function sosFamily(server) {
  const family = await newFamily(server);
  const [mamie, sam, link] = await Promise.all([
    addMember(server, family, { isEmergencyContact: true }, { language: 'fr' }),
    addMember(server, family, {}, { displayName: 'Sam' }),
    connectWatch(server, family.watch),
  ]);
  const alerts = `${family.path}/alerts`;
  return {
    ...family,
    mamie,
    sam,
    link,
    alerts,
    feedOf: (user, query = '') => ok(user.get(alerts + query)),
    acknowledge: (user, alert) =>
      user.post(`${alerts}/${alert.id}/acknowledge`),
  };
}

export const sosPushesTo = async (server, user) =>
  (await server.pushesTo(user)).filter(({ data }) => data.type === 'sos');
