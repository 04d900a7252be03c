import { randomUUID } from 'node:crypto';
import {
  PairWatchDto,
  WatchChangesDto,
  WatchLabelDto,
  type Command,
  type Watch,
} from '@mitaine/contract';
import { aMembership, aWatch, SPARE_LABEL } from '../records';
import { checked, found, Refusal, type Call, type Routes } from '../routing';
import type { World } from '../world';

const WATCHES = '/families/:familyId/watches';

const watchesOf = (world: World, familyId: string) =>
  world.list<Watch>(`/families/${familyId}/watches`);

const watchOf = ({ world, param }: Call) =>
  found(watchesOf(world, param('familyId')), param('watchId'));

function checkLabel(world: World, { imei, pairingCode }: WatchLabelDto) {
  if (imei === world.watch.imei) throw new Refusal('already_paired');
  if (imei !== SPARE_LABEL.imei || pairingCode !== SPARE_LABEL.pairingCode) {
    throw new Refusal('unknown_watch');
  }
}

export const watches: Routes = {
  'POST /watches/check': ({ world, body }) =>
    checkLabel(world, checked(WatchLabelDto, body)),

  'POST /watches/pair': ({ world, body, user }): Watch => {
    const pairing = checked(PairWatchDto, body);
    checkLabel(world, pairing);
    const {
      familyId = randomUUID(),
      imei,
      childName,
      birthYear,
      timeZone,
    } = pairing;
    if (!pairing.familyId)
      user().memberships.push(aMembership(user().id, { familyId }));
    const watch = aWatch(familyId, { imei, childName, birthYear, timeZone });
    watchesOf(world, familyId).push(watch);
    return watch;
  },

  [`GET ${WATCHES}`]: ({ world, param }) => watchesOf(world, param('familyId')),

  [`PATCH ${WATCHES}/:watchId`]: (call): Watch =>
    Object.assign(watchOf(call), checked(WatchChangesDto, call.body)),

  [`PUT ${WATCHES}/:watchId/photo`]: (call): Watch =>
    Object.assign(watchOf(call), {
      photoUrl: `${call.path}?v=${randomUUID()}`,
    }),

  [`DELETE ${WATCHES}/:watchId/photo`]: (call): Watch =>
    Object.assign(watchOf(call), { photoUrl: null }),

  [`POST ${WATCHES}/:watchId/locate`]: (call): Command => ({
    id: randomUUID(),
    watchId: watchOf(call).id,
    name: 'locate',
    state: 'pending',
    createdAt: new Date().toISOString(),
  }),
};
