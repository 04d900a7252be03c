import { SIGNED_IN } from '../people';

// These places are public, and no child's.
const OPEN_DATA = { allow: SIGNED_IN, alsoLocates: SIGNED_IN };

export const routes = {
  'GET /geo/search': { ...OPEN_DATA, query: () => '?q=montreal' },
  'GET /geo/reverse': { ...OPEN_DATA, query: () => '?at=45.5,-73.6' },
};
