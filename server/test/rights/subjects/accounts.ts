import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../../fixtures';
import { ANYONE, SIGNED_IN } from '../people';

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
  'GET /me': { allow: SIGNED_IN },
  'PUT /me/push-tokens': {
    allow: SIGNED_IN,
    body: () => ({ token: randomUUID(), platform: 'android' }),
  },
  'PATCH /me': { allow: SIGNED_IN, body: () => ({ language: 'fr' }) },
};
