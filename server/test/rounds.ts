import { MINUTE } from '@mitaine/contract';
import { expect } from 'vitest';
import { ArrivalRound } from '../src/arrivals/arrival-round';
import { SilenceRound } from '../src/silence/silence-round';
import { ok } from './http-client';

/** About a kilometre from `HOME`. */
export const SCHOOL = { lat: 45.5408, lng: -73.5848 };

export const drawSchool = ({ admin, path }, fields = {}) =>
  ok(
    admin.post(`${path}/zones`, {
      name: 'School',
      ...SCHOOL,
      radiusM: 150,
      notifyEnter: false,
      notifyExit: false,
      ...fields,
    }),
  );

export const anArrival = (zone, fields = {}) => ({
  zoneId: zone.id,
  time: '08:15',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  ...fields,
});

export const alertsOf = ({ admin, path }, reader = admin) =>
  ok(reader.get(`${path}/alerts`));

/** Every running server makes its rounds, all at once. */
export const makeRounds = server =>
  Promise.all(
    [...server.cluster].flatMap(one =>
      [ArrivalRound, SilenceRound].map(round => one.get(round).run()),
    ),
  );

/** Lets minutes go by with the servers running. To the rounds, a plain `advance` is an outage. */
export async function runFor(server, minutes) {
  await makeRounds(server);
  for (let minute = 0; minute < minutes; minute++) {
    server.clock.offsetMs += MINUTE;
    await makeRounds(server);
  }
}

/** Closes a link, and waits until the server has marked its watch offline. */
export async function loseSignal({ admin, watch }, link) {
  await link.close();
  await expect
    .poll(async () => (await ok(admin.get(watch.path))).online)
    .toBe(false);
}
