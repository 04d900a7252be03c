export { alerts } from './alerts';
export { accounts } from './accounts';
export { watches } from './watches';
export { zones } from './zones';
