import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';

const migrations = Object.fromEntries(
  Object.entries(MIGRATIONS).map(([name, statements]): [string, Migration] => [
    name,
    { up: async db => void (await sql.raw(statements).execute(db)) },
  ]),
);

export async function migrate(db: Database): Promise<void> {
  const { error } = await db.exclusively('migrations', () =>
    new Migrator({
      db: db.query.withoutPlugins(),
      provider: { getMigrations: () => Promise.resolve(migrations) },
    }).migrateToLatest(),
  );
  if (error) throw error as Error;
}
