import type { Alert, AlertSummary, Fix, Position } from '@mitaine/contract';
import { bodyOf, type Http } from './client';
import { familyPath } from './collections';

export const ALERTS_PER_PAGE = 30;

export type AlertRef = { familyId: string; alertId: string };
export type Sighting = Omit<Fix, 'source'>;

/** An alert whose position has the shape of a fix, which the saved cache drops after 7 days. */
export type KnownAlert = Omit<
  Alert,
  'lat' | 'lng' | 'accuracyM' | 'positionAt'
> & { position: Sighting | null };

export interface KnownSummary {
  unread: number;
  openSos: KnownAlert[];
}

export function asKnown(alert: Alert): KnownAlert {
  const { lat, lng, accuracyM, positionAt: recordedAt, ...rest } = alert;
  const located = lat !== null && lng !== null && accuracyM !== null;
  return {
    ...rest,
    position:
      located && recordedAt ? { lat, lng, accuracyM, recordedAt } : null,
  };
}

const alertPath = ({ familyId, alertId }: AlertRef) =>
  familyPath(familyId, `alerts/${alertId}`);

export const fetchAlerts = (http: Http, familyId: string, before: string) =>
  http
    .get<Alert[]>(familyPath(familyId, 'alerts'), {
      params: { limit: ALERTS_PER_PAGE, before: before || undefined },
    })
    .then(({ data }) => data.map(asKnown));

export const fetchAlertSummary = (http: Http, familyId: string) =>
  http
    .get<AlertSummary>(familyPath(familyId, 'alerts/summary'))
    .then(({ data }): KnownSummary => ({
      unread: data.unread,
      openSos: data.openSos.map(asKnown),
    }));

export const markAlertsRead = (http: Http, familyId: string) =>
  http.post<void>(familyPath(familyId, 'alerts/read')).then(bodyOf);

export const fetchAlert = (http: Http, alert: AlertRef) =>
  http.get<Alert>(alertPath(alert)).then(bodyOf).then(asKnown);

export const fetchSosTrail = (http: Http, alert: AlertRef) =>
  http.get<Position[]>(`${alertPath(alert)}/positions`).then(bodyOf);

export const acknowledgeSos = (http: Http, alert: AlertRef) =>
  http
    .post<Alert>(`${alertPath(alert)}/acknowledge`)
    .then(bodyOf)
    .then(asKnown);
