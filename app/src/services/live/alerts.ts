import { isDuringSos, type Alert, type Position } from '@mitaine/contract';
import {
  asKnown,
  type AlertRef,
  type KnownAlert,
  type KnownSummary,
} from '../api/alerts';
import { keys } from '../cache/keys';
import type { ServerCache } from '../cache/serverCache';
import type { LiveSocket } from './socket';
import { withFix } from './trails';

export const alertKeys = {
  feed: (familyId: string) => keys.subject(familyId, 'alerts'),
  summary: (familyId: string) => keys.subject(familyId, 'alert-summary'),
  sos: ({ familyId, alertId }: AlertRef) =>
    keys.subject(familyId, 'sos', alertId),
  trails: (familyId: string, watchId: string) =>
    keys.subject(familyId, 'sos-trails', watchId),
};

export interface SosTrail {
  startMs: number;
  positions: Position[];
}

/** The banner and SOS detail change at once; the feed and the count are asked for again. */
export function learnAlert(cache: ServerCache, alert: KnownAlert) {
  const { familyId, id: alertId, watchId } = alert;
  if (alert.type === 'sos') {
    cache.put(alertKeys.sos({ familyId, alertId }), alert);
    cache.patch<KnownSummary>(alertKeys.summary(familyId), summary => ({
      ...summary,
      openSos: alert.acknowledgedAt
        ? summary.openSos.filter(sos => sos.id !== alertId)
        : [alert, ...summary.openSos.filter(sos => sos.watchId !== watchId)],
    }));
  }
  cache.refresh(alertKeys.summary(familyId));
  cache.refresh(alertKeys.feed(familyId));
}

function extended(trail: SosTrail, position: Position): SosTrail {
  return isDuringSos(trail.startMs, Date.parse(position.recordedAt))
    ? { ...trail, positions: withFix(trail.positions, position) }
    : trail;
}

export function followAlerts(socket: LiveSocket, cache: ServerCache) {
  const learn = (alert: Alert) => learnAlert(cache, asKnown(alert));

  function extendTrails(position: Position) {
    const trails = [...cache.familyIds()].flatMap(familyId =>
      cache.client.getQueriesData({
        queryKey: alertKeys.trails(familyId, position.watchId),
      }),
    );
    for (const [queryKey] of trails) {
      cache.patch<SosTrail>(queryKey, trail => extended(trail, position));
    }
  }

  socket.on('alert.new', learn);
  socket.on('alert.changed', learn);
  socket.on('alerts.read', ({ familyId }) =>
    cache.refresh(alertKeys.summary(familyId)),
  );
  socket.on('position.new', extendTrails);
  socket.on('sos.position', extendTrails);
}
