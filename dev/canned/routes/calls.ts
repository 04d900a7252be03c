import type { Routes } from '../routing';

export const calls: Routes = {
  'GET /me/incoming-calls': ({ world, path }) => world.list(path),
};
