import type * as fr from '../fr/alerts';

export const alerts: typeof fr.alerts = {
  title: 'Alerts',
  unread_one: 'Alerts, {{count}} unread',
  unread_other: 'Alerts, {{count}} unread',
  empty: 'No alerts',
  emptyHelp:
    'SOS, low battery, arrivals and departures stay here for 30 days. Safe zones are set up in the Watch tab.',
  older: 'Show earlier alerts',
  types: {
    sos: 'SOS from {{name}}',
    zone_enter: '{{name}} arrived at {{zone}}',
    zone_exit: '{{name}} left {{zone}}',
    not_arrived: '{{name}} was not at {{zone}} on time',
    watch_silent: 'No signal from {{name}}’s watch',
    low_battery: '{{name}}’s battery is at {{percent}}',
  },
};

export const sos: typeof fr.sos = {
  title: 'SOS',
  open: 'No answer yet',
  alerted_one: '{{count}} person alerted. Nobody has answered yet.',
  alerted_other: '{{count}} people alerted. Nobody has answered yet.',
  acknowledge: 'Acknowledge',
  acknowledged: 'Acknowledged',
  acknowledgedBy: 'Acknowledged by {{name}}',
  notAcknowledged: 'Your answer was not recorded.',
  position: {
    pressed: 'SOS position: {{when}}, {{ago}}',
    lastKnown: 'Last known position before the SOS: {{when}}, {{ago}}',
    later: 'Latest position: {{when}}, {{ago}}',
  },
  battery: 'battery {{percent}}',
  batteryThen: 'battery {{percent}} at the SOS',
  noPosition: 'No position',
  noPositionHelp: 'The watch has not sent one yet, or it is over 7 days old.',
  hiddenHelp: 'The family’s emergency contacts can see it.',
  tilesFailed: 'The map is not loading. The coordinates are below.',
  no911: '911 has not been called.',
  call911: 'Call 911',
  cannotDial: 'This device cannot make calls. Dial 911 on a phone.',
  share: 'Share position',
  cannotShare: 'Sharing failed. Copy the coordinates above.',
  shared:
    'SOS from {{name}}. Position: {{coordinates}} (±\u00A0{{distance}}), {{when}}.',
  gone: 'This SOS is no longer available',
  goneHelp: 'An alert is erased after 30 days, or when the watch is unpaired.',
};
