export { alerts } from './alerts';
export { accounts } from './accounts';
export { watchSettings } from './watch-settings';
export { watches } from './watches';
export { zones } from './zones';
