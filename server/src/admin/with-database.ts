import { Database } from '../database/database';
import { migrate } from '../database/migrate';

/** Migrates the database, runs `work` on it, and lets go of it. */
export async function withDatabase<T>(
  url: string,
  work: (db: Database) => Promise<T>,
): Promise<T> {
  const db = new Database(url);
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.close();
  }
}
