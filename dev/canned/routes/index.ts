export { accounts } from './accounts';
export { watches } from './watches';
