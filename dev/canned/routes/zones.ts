import { ZoneDto } from '@mitaine/contract';
import type { Routes } from '../routing';
import { collectionRoutes } from './collection';

export const zones: Routes = {
  ...collectionRoutes('/families/:familyId/zones', ZoneDto, ({ param }) => ({
    familyId: param('familyId'),
    enabled: true,
  })),

  'GET /families/:familyId/zone-states': ({ world, path }) => world.list(path),
};
