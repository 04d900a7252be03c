import { PASSWORD } from '../fixtures';
import { httpClient, ok } from '../http-client';
import { ANYONE, MEMBERS } from './people';

const refusalFor = (name, { hidden }) => {
  if (name === 'nobody') return 401;
  return MEMBERS.includes(name) && !hidden ? 403 : 404;
};

/** Who tries and which refusal they must get, if any. Those allowed go last, as they may use the record up. */
export const attemptsOf = (expectation, names = ANYONE) => [
  ...names
    .filter(name => !expectation.allow.includes(name))
    .map(name => ({ name, refusal: refusalFor(name, expectation) })),
  ...expectation.allow.map(name => ({ name })),
];

export const parametersOf = route => route.match(/(?<=:)\w+/g) ?? [];

/** The stranger starts the path with their own ids, and ends it with ours. */
export const borrowedIdAttempts = route =>
  parametersOf(route)
    .map((_parameter, ownIds) => ({ name: 'stranger', ownIds, refusal: 404 }))
    .filter(({ ownIds }) => ownIds > 0 && route.includes(':familyId'));

export async function signedInAnew(server, user) {
  if (!user.email) return user;
  const { token } = await ok(
    user.post('/auth/login', { email: user.email, password: PASSWORD }),
  );
  return httpClient(server, token);
}
