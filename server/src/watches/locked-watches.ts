import type { Database } from '../database/database';

/** Selects watches for writing. Whoever locks several does it in this order, so none deadlock. */
export const lockedWatches = (db: Database) =>
  db.query.selectFrom('watches').select('id').orderBy('id').forNoKeyUpdate();
