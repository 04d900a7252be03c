import {
  AlarmDto,
  ArrivalDto,
  ClassScheduleDto,
  ContactDto,
  DaysOffDto,
} from '@mitaine/contract';
import type { Call, Routes } from '../routing';
import { collectionRoutes } from './collection';

const WATCH = '/families/:familyId/watches/:watchId';

const pending = ({ param }: Call) => ({
  watchId: param('watchId'),
  syncState: 'pending',
  removing: false,
});

export const watchSettings: Routes = {
  ...collectionRoutes(`${WATCH}/contacts`, ContactDto, pending),
  ...collectionRoutes(`${WATCH}/class-schedules`, ClassScheduleDto, pending),
  ...collectionRoutes(`${WATCH}/days-off`, DaysOffDto, pending),
  ...collectionRoutes(`${WATCH}/alarms`, AlarmDto, pending),
  ...collectionRoutes(`${WATCH}/arrivals`, ArrivalDto, ({ param }) => ({
    watchId: param('watchId'),
  })),
  [`GET ${WATCH}/sync`]: ({ world, path }) => world.list(path),
  [`POST ${WATCH}/sync`]: ({ world, path }) => world.list(path),
};
