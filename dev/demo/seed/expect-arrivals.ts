import { SCHOOL_WEEK, type ArrivalDto, type Zone } from '@mitaine/contract';
import { PLACES } from '../../plateau/places';
import type { SeedStep } from './context';

const EXPECTED_BY = {
  [PLACES.school.name]: '08:15',
  [PLACES.home.name]: '17:30',
};

export const expectArrivals: SeedStep = async ({
  api,
  familyPath,
  children,
}) => {
  for (const zone of await api<Zone[]>('GET', `${familyPath}/zones`)) {
    const time = EXPECTED_BY[zone.name];
    if (!time) continue;
    const arrival: ArrivalDto = {
      zoneId: zone.id,
      time,
      weekdays: SCHOOL_WEEK,
    };
    for (const { id } of Object.values(children)) {
      await api('POST', `${familyPath}/watches/${id}/arrivals`, arrival);
    }
  }
};
