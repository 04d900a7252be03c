import type { Follow } from '@mitaine/contract';
import type { Call, Routes } from '../routing';

const FAMILY = '/families/:familyId';

const listed = ({ world, path }: Call) => world.list(path);

export const assurance: Routes = {
  [`GET ${FAMILY}/watches/:watchId/follow`]: ({ world, path, param }): Follow =>
    world.list<Follow & { id: string }>(path)[0] ?? {
      watchId: param('watchId'),
      startedAt: null,
      until: null,
      positions: [],
    },
  [`GET ${FAMILY}/sos-readiness`]: listed,
  [`GET ${FAMILY}/sos-test`]: listed,
  [`GET ${FAMILY}/activity`]: listed,
};
