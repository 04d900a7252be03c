import { keys } from '../cache/keys';
import type { Collection } from '../collection';
import { familyPath } from './collections';

/** Cached under the zones, so that an edit of one refetches these too. */
export const zoneStatesOf = (familyId: string): Collection => ({
  path: familyPath(familyId, 'zone-states'),
  queryKey: keys.subject(familyId, 'zones', 'states'),
});
