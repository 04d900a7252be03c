import type * as fr from '../fr/follow';

export const follow: typeof fr.follow = {
  start: 'Follow',
  stop: 'Stop',
  stopSpoken: 'Stop following',
  running: 'Following · {{minutes}} min {{seconds}} s left',
  waiting: 'Follow: waiting for the watch · {{minutes}} min {{seconds}} s',
};
