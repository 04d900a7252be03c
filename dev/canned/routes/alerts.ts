import type { Alert, AlertSummary } from '@mitaine/contract';
import { found, type Call, type Routes } from '../routing';

const ALERTS = '/families/:familyId/alerts';

const alertsOf = ({ world, param }: Call) =>
  world.list<Alert>(`/families/${param('familyId')}/alerts`);

const alertOf = (call: Call) => found(alertsOf(call), call.param('alertId'));

const read = new WeakSet<Alert>();

export const alerts: Routes = {
  [`GET ${ALERTS}`]: alertsOf,

  [`GET ${ALERTS}/summary`]: (call): AlertSummary => ({
    unread: alertsOf(call).filter(alert => !read.has(alert)).length,
    openSos: alertsOf(call).filter(
      ({ type, acknowledgedAt }) => type === 'sos' && !acknowledgedAt,
    ),
  }),

  [`POST ${ALERTS}/read`]: call =>
    alertsOf(call).forEach(alert => read.add(alert)),

  [`GET ${ALERTS}/:alertId`]: alertOf,

  [`GET ${ALERTS}/:alertId/positions`]: ({ world, path }) => world.list(path),

  [`POST ${ALERTS}/:alertId/acknowledge`]: (call): Alert =>
    Object.assign(alertOf(call), {
      acknowledgedAt: new Date().toISOString(),
      acknowledgedBy: call.user().id,
      acknowledgedByName: call.user().displayName,
    }),
};
