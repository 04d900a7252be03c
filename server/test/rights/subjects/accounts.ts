import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../fixtures';
import { ok } from '../../http-client';
import { signedInAnew } from '../attempts';
import { ADMIN, ANYONE, SIGNED_IN } from '../people';

const unknown = () => ({ email: `${randomUUID()}@example.ca` });

export const routes = {
  'POST /auth/signup': {
    allow: ANYONE,
    body: () => ({
      ...unknown(),
      password: PASSWORD,
      displayName: 'Kim',
      language: 'fr',
    }),
  },
  'POST /auth/login': {
    allow: ANYONE,
    body: ({ stranger }) => ({ email: stranger.email, password: PASSWORD }),
  },
  'POST /auth/refresh': { allow: SIGNED_IN },
  'POST /auth/logout': { allow: SIGNED_IN, endsSignIn: true },
  'POST /auth/reset': { allow: ANYONE, body: unknown },
  'POST /auth/reset/confirm': {
    allow: ANYONE,
    body: () => ({ ...unknown(), code: '00000000', password: PASSWORD }),
    status: 400,
  },
  'GET /confirm/:token': {
    allow: ANYONE,
    records: { token: () => 'unknown' },
    status: 404,
  },
  'GET /support': { allow: ANYONE },
  'POST /me/confirmation': { allow: SIGNED_IN },
  // Changed, it would no longer be what the other attempts sign in with.
  'PUT /me/email': {
    allow: SIGNED_IN,
    body: () => ({ ...unknown(), password: 'wrong' }),
    status: 400,
  },
  'PUT /me/password': {
    allow: SIGNED_IN,
    body: () => ({ password: PASSWORD, newPassword: PASSWORD }),
  },
  'GET /me/sign-ins': { allow: SIGNED_IN },
  'DELETE /me/sign-ins/:signInId': {
    allow: ADMIN,
    hidden: true,
    records: {
      async signInId({ server, admin }) {
        await signedInAnew(server, admin);
        return (await ok(admin.get('/me/sign-ins'))).find(one => !one.current)
          .id;
      },
    },
  },
  'GET /me': { allow: SIGNED_IN },
  'PUT /me/push-tokens': {
    allow: SIGNED_IN,
    body: () => ({ token: randomUUID(), platform: 'android' }),
  },
  'PATCH /me': { allow: SIGNED_IN, body: () => ({ language: 'fr' }) },
};

export const events = {
  'account.changed': {
    heardBy: ADMIN,
    cause: ({ admin }) => ok(admin.patch('/me', { displayName: 'Kim' })),
  },
};
