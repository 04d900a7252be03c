export { auth } from './auth';
export { common } from './common';
export { errors, fields } from './errors';
export { home } from './home';
export { pairing } from './pairing';
export { settings } from './settings';
export { tabs } from './tabs';
export { watch } from './watch';
export { zones } from './zones';
