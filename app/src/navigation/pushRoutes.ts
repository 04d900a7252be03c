import type { PushData } from '@mitaine/contract';
import type { Destination } from './types';

type Route = (data: PushData) => Destination;

const toMap: Route = () => ({ screen: 'Tabs', params: { screen: 'Map' } });

const toAlerts: Route = ({ familyId }) => ({
  screen: 'Alerts',
  params: { familyId },
});

const toSos: Route = ({ familyId, alertId = '' }) => ({
  screen: 'SosDetail',
  params: { familyId, alertId },
});

const toThread: Route = ({ familyId, watchId }) => ({
  screen: 'Thread',
  params: { familyId, watchId },
});

/** The screen that a tap opens, by the push's `type`. */
const ROUTES: Record<string, Route> = {
  sos: toSos,
  sos_test: ({ familyId }) => ({ screen: 'Practice', params: { familyId } }),
  sos_acknowledged: toSos,
  zone_enter: toAlerts,
  zone_exit: toAlerts,
  not_arrived: toAlerts,
  watch_silent: toAlerts,
  low_battery: toAlerts,
  message: toThread,
  // A call that still rings shows itself over the thread.
  call: toThread,
  missed_call: toThread,
};

/** A type that this version does not know opens the map. */
export const destinationOfPush = (data: PushData) =>
  (ROUTES[data.type] ?? toMap)(data);
