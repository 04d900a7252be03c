import { isDuringSos, sosStartMs } from '@mitaine/contract';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import * as api from '../services/api/alerts';
import { MEMORY_ONLY } from '../services/cache/serverCache';
import { alertKeys, learnAlert, type SosTrail } from '../services/live/alerts';
import { useAlertFeed, useOpenSos } from './useAlerts';
import { useMay } from './useMembership';
import { useOnlineWrite } from './useOnlineWrite';

/** It starts from what the banner or the feed knows, so it opens at once, and offline too. */
export function useSos(ref: api.AlertRef) {
  const { http } = useServices();
  const { data: listed = [] } = useAlertFeed(ref.familyId, { enabled: false });
  const known = [...useOpenSos(), ...listed].find(
    ({ id }) => id === ref.alertId,
  );
  // Not as `initialData`, which a reset of the family's cache would bring back.
  const {
    data = known,
    error,
    refetch,
  } = useQuery({
    queryKey: alertKeys.sos(ref),
    queryFn: () => api.fetchAlert(http, ref),
    refetchOnMount: 'always',
  });
  return { data, error, refetch };
}

/**
 * Where the child was at the SOS and since, oldest first. While the SOS is
 * open or recent, it ends with the watch's `current` position.
 */
export function useSightings(
  sos: api.KnownAlert,
  current: api.Sighting | null,
  now: number,
): api.Sighting[] {
  const { http } = useServices();
  const seesLocation = useMay(sos.familyId, 'seeLocation');
  const receivesSos = useMay(sos.familyId, 'receiveSos');
  const { familyId, watchId, id: alertId } = sos;
  const startMs = sosStartMs(sos);
  // The phone's idea of the server's time can lag by a second.
  const recent = isDuringSos(startMs, Math.max(now, startMs));
  const follows = seesLocation || (recent && receivesSos);
  const { data: trail } = useQuery({
    ...MEMORY_ONLY,
    queryKey: [...alertKeys.trails(familyId, watchId), alertId],
    queryFn: async (): Promise<SosTrail> => ({
      startMs,
      positions: await api.fetchSosTrail(http, { familyId, alertId }),
    }),
    enabled: follows,
    gcTime: 0,
  });

  const sightings: api.Sighting[] = [];
  for (const next of [
    sos.position,
    ...(follows && trail ? trail.positions : []),
    recent || !sos.acknowledgedAt ? current : null,
  ]) {
    const newest = sightings.at(-1)?.recordedAt ?? '';
    if (next && next.recordedAt > newest) sightings.push(next);
  }
  return sightings;
}

export function useAcknowledgeSos() {
  const { cache } = useSession();
  return useOnlineWrite(api.acknowledgeSos, sos => learnAlert(cache, sos));
}
