import sharp from 'sharp';
import { pairingForm, portraitForm, stockWatch } from '../../fixtures';
import { ok } from '../../http-client';
import { ADMIN, MEMBERS, SIGNED_IN, WITH_LOCATION } from '../people';

const WATCH = '/families/:familyId/watches/:watchId';

async function photoForm() {
  const create = { width: 8, height: 8, channels: 3, background: 'red' };
  return portraitForm(await sharp({ create }).jpeg().toBuffer());
}

export const arrange = async ({ admin, watch }) =>
  ok(admin.put(`${watch.path}/photo`, await photoForm()));

export const records = {
  familyId: family => family.id,
  watchId: family => family.watch.id,
};

export const routes = {
  'POST /watches/check': {
    allow: SIGNED_IN,
    body: ({ watch }) => ({ imei: watch.imei, pairingCode: watch.pairingCode }),
    status: 409,
  },
  'POST /watches/pair': {
    allow: ADMIN,
    body: async ({ server, id }) =>
      pairingForm(await stockWatch(server), { familyId: id }),
  },
  'GET /families/:familyId/watches': { allow: MEMBERS },
  [`GET ${WATCH}`]: { allow: MEMBERS },
  [`PATCH ${WATCH}`]: { allow: ADMIN, body: () => ({ childName: 'Zoé' }) },
  [`GET ${WATCH}/photo`]: { allow: MEMBERS },
  [`PUT ${WATCH}/photo`]: { allow: ADMIN, body: photoForm },
  [`DELETE ${WATCH}/photo`]: { allow: ADMIN },
  [`POST ${WATCH}/locate`]: { allow: WITH_LOCATION },
};

export const events = {
  'position.new': {
    heardBy: WITH_LOCATION,
    cause: ({ link }) => link.sendFix(),
  },
  'watch.status': {
    heardBy: MEMBERS,
    cause: ({ link }) => link.sendFix({ battery: 64 }),
  },
  'command.ack': {
    heardBy: WITH_LOCATION,
    async cause({ admin, watch, link }) {
      const { id } = await ok(admin.post(`${watch.path}/locate`));
      await link.send('command.ack', { commandId: id });
    },
  },
};
