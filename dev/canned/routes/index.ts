export { alerts } from './alerts';
export { accounts } from './accounts';
export { watchSettings } from './watch-settings';
export { members } from './members';
export { threads } from './threads';
export { watches } from './watches';
export { zones } from './zones';
export { geo } from './geo';
