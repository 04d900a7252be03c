import {
  LIMITS,
  type Position,
  type Zone,
  type ZoneDto,
  type ZoneState,
} from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { zoneStatesOf } from '../services/api/zones';
import { familyCollection, listQuery } from '../services/collection';
import { whereaboutsOf } from '../utils/whereabouts';
import { useCollection } from './useCollection';
import { useMay } from './useMembership';

export function useZones(familyId: string) {
  const zones = useCollection<Zone, ZoneDto>(
    familyCollection(familyId, 'zones'),
  );
  return {
    ...zones,
    editable: useMay(familyId, 'manage'),
    full: zones.records.length >= LIMITS.zonesPerFamily,
  };
}
export type Zones = ReturnType<typeof useZones>;

export function useWhereabouts(familyId: string, position: Position | null) {
  const { records } = useZones(familyId);
  const { data: states = [] } = useQuery({
    ...listQuery<ZoneState>(useServices().http, zoneStatesOf(familyId)),
    enabled: !!position,
  });
  return whereaboutsOf(position, records, states);
}
