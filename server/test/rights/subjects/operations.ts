import { ANYONE } from '../people';

const PUBLIC = [
  '/health',
  '/docs',
  '/docs/',
  '/docs-json',
  '/docs-yaml',
  '/docs/index.html',
  '/docs/swagger-ui-init.js',
  '/docs/docs/swagger-ui-init.js',
];

export const routes = {
  // The API's description gives a point as an example.
  ...Object.fromEntries(
    PUBLIC.map(path => [`GET ${path}`, { allow: ANYONE, alsoLocates: ANYONE }]),
  ),
  'GET /docs/LICENSE': { allow: ANYONE, status: 404 },
};
