export { emergency } from './emergency';
export { everyday } from './everyday';
export { firstDay } from './first-day';
export { network } from './network';
export { readOnly } from './read-only';
export { settings } from './settings';
