import { ERRORS, HOUR } from '@mitaine/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { connectPhone } from '../phone-client';
import { useServer } from '../test-server';
import { attemptsOf, borrowedIdAttempts, signedInAnew } from './attempts';
import { holdsCoordinates, tableDigester } from './evidence';
import { casesOf, idsFor, pathOf, stated, SUBJECTS } from './expectations';
import { requestsOf, routesOf, serverEvents } from './inventory';
import {
  dismissPeople,
  gatherPeople,
  OUTSIDERS,
  SIGNED_IN,
  WITH_LOCATION,
} from './people';

const server = useServer();
let digestTables;
beforeAll(async () => {
  digestTables = await tableDigester(server);
});

it.each([
  ['routes', routesOf],
  ['requests', requestsOf],
  ['events', serverEvents],
])(
  'has an expectation in subjects/ for each of the server’s %s',
  (kind, list) => {
    expect(Object.keys(stated(kind)).sort()).toEqual(
      [...new Set(list(server))].sort(),
    );
  },
);

it('admits no socket without a sign-in', async () => {
  await expect(connectPhone(server, {})).rejects.toThrow('unauthorized');
});

/** Makes one attempt, and checks its answer and what it left behind. */
async function judge({ name, refusal, ownIds }, expectation, send) {
  const who = ownIds ? `${name} with ${ownIds} ids of their own` : name;
  await server.settle();
  const before = refusal && (await digestTables());
  const { status, body } = await send();

  const wanted = refusal ?? expectation.status ?? 'success';
  expect(status < 300 ? 'success' : status, `${who}: ${body?.code}`).toBe(
    wanted,
  );
  if (refusal) expect(await digestTables(), who).toEqual(before);
  if (![...WITH_LOCATION, ...(expectation.alsoLocates ?? [])].includes(name)) {
    expect(holdsCoordinates(body), `coordinates for ${who}`).toBe(false);
  }
}

async function tryRoute(family, route, expectation) {
  const [method] = route.split(' ');
  const records = { ...stated('records'), ...expectation.records };
  const ourIds = () => idsFor(route, { ...family, records });
  let ours;
  for (const attempt of [
    ...borrowedIdAttempts(route),
    ...attemptsOf(expectation),
  ]) {
    ours ??= await ourIds();
    const ids = {
      ...ours,
      ...(await idsFor(
        route,
        { ...family.theirs, records },
        attempt.ownIds ?? 0,
      )),
    };
    const path = pathOf(route, ids) + (expectation.query?.(family) ?? '');
    const user = family[attempt.name];
    const body = await expectation.body?.(family, user);
    const client = expectation.endsSignIn
      ? await signedInAnew(server, user)
      : user;
    await judge(attempt, expectation, () => client.call(method, path, body));
    if (method === 'DELETE' && !attempt.refusal) ours = undefined;
  }
}

async function tryRequest(family, request, expectation) {
  const given = await expectation.given?.(family);
  for (const attempt of attemptsOf(expectation, SIGNED_IN)) {
    const sent = await expectation.body(family, given);
    await judge(attempt, expectation, async () => {
      const body = await family[attempt.name].phone.request(request, sent);
      return { body, status: ERRORS[body.code]?.[0] ?? 200 };
    });
  }
}

async function timesHeard({ phone }, event) {
  return (await phone.received(event)).length;
}

async function tryEvent(family, event, { heardBy, cause }) {
  const counts = () =>
    Promise.all(SIGNED_IN.map(name => timesHeard(family[name], event)));
  const before = await counts();
  const hearers = async () => {
    const after = await counts();
    return SIGNED_IN.filter(
      (_name, index) => after[index] > before[index],
    ).sort();
  };
  await cause(family);
  await expect.poll(hearers).toEqual(expect.arrayContaining(heardBy));
  expect(await hearers()).toEqual(heardBy.toSorted());
}

describe.each(Object.entries(SUBJECTS))('%s', (_file, subject) => {
  let family;
  beforeAll(async () => {
    family = await gatherPeople(server);
    await subject.arrange?.(family);
  });
  afterAll(async () => {
    await dismissPeople(family);
    // Otherwise this subject's timers would write during the next one's refusals.
    await server.advance(HOUR);
  });

  it.each(casesOf(subject.routes))('%s', (...one) => tryRoute(family, ...one));
  it.each(casesOf(subject.requests))('sending %s', (...one) =>
    tryRequest(family, ...one),
  );
  it.each(casesOf(subject.events))('hearing %s', (...one) =>
    tryEvent(family, ...one),
  );

  it('meanwhile told outsiders nothing, and no place to those without location', async () => {
    for (const name of SIGNED_IN.filter(one => !WITH_LOCATION.includes(one))) {
      const { phone, heard } = family[name];
      await phone.received('anything');
      const isOurs = ({ payload }) =>
        [family.id, family.watch.id].some(id =>
          JSON.stringify(payload).includes(id),
        );
      const isTheirOwn = event =>
        event.name === 'account.changed' &&
        event.payload.userId === family[name].id;
      const leaks = heard
        .filter(event => !isTheirOwn(event))
        .filter(event =>
          OUTSIDERS.includes(name)
            ? name !== 'stranger' || isOurs(event)
            : holdsCoordinates(event) &&
              !casesOf(subject.events).some(
                ([key, one]) =>
                  key === event.name && one.alsoLocates?.includes(name),
              ),
        );
      expect(leaks, name).toEqual([]);
    }
  });
});
