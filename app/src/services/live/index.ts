import { followAlerts } from './alerts';
import { followDrafts } from './drafts';
import { followFamilies } from './families';
import { followMessages } from './messages';
import { followRights } from './rights';
import { followUnpairings } from './unpairings';
import { followTrails } from './trails';
import { followWatches } from './watches';
import { followZones } from './zones';

/** Each keeps one subject of the cache in step with the server's events. */
export const FOLLOWERS = [
  // One to a file, beside this one.
  followAlerts,
  followDrafts,
  followFamilies,
  followMessages,
  followRights,
  followUnpairings,
  followTrails,
  followWatches,
  followZones,
];
