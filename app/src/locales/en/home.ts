import type { home as fr } from '../fr/home';

export const home: typeof fr = {
  map: 'Map of {{name}}’s position',
  waiting: 'Waiting for first position',
  waitingHelp: 'Keep the watch turned on, outside or near a window.',
  hidden: 'Location is not shared with you',
  hiddenHelp: 'A family admin can give you access.',
  fresh: 'Position from {{time}}',
  stale: 'Last seen {{when}}',
  battery: 'Battery at {{percent}}',
  accuracy: 'Accurate to {{distance}}',
  recentre: 'Re-centre on {{name}}',
  more: 'Show more',
  tilesFailed: 'The map is not loading. Last position: {{coordinates}}.',
  refresh: {
    action: 'Refresh',
    asking: 'Asking the watch…',
    queued: 'The watch is offline. The request will wait 5 minutes for it.',
    updated: 'Position updated.',
    unanswered: 'No new position from the watch yet. Try again.',
  },
};
