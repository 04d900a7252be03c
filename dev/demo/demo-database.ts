import pg from 'pg';
import { Advice } from '../command-line';
import { dropDatabase, ensureDatabase, queryOnce } from '../database';

// Kept as the database's comment, which leaves its schema to the server.
const SEEDING = 'Mitaine demo, being seeded';
const SEEDED = 'Mitaine demo';

export interface DemoDatabase {
  url: string;
  seeded: boolean;
  markSeeded(): Promise<void>;
}

/**
 * The demo's database, either wholly seeded or empty: one whose seed was cut
 * short is made again. One that the demo did not make is never touched.
 */
export async function openDemoDatabase(
  name: string,
  { reset = false } = {},
): Promise<DemoDatabase> {
  const { url } = await ensureDatabase(name);
  async function mark(text: string): Promise<void> {
    await queryOnce(
      url,
      `COMMENT ON DATABASE ${pg.escapeIdentifier(name)} IS ${pg.escapeLiteral(text)}`,
    );
  }

  const [found] = await queryOnce<{ mark: string | null; hasTables: boolean }>(
    url,
    `SELECT shobj_description(oid, 'pg_database') AS mark,
            EXISTS (SELECT FROM pg_stat_user_tables) AS "hasTables"
     FROM pg_database WHERE datname = current_database()`,
  );
  const seeded = found?.mark === SEEDED && !reset;

  if (found?.hasTables && !seeded) {
    if (found.mark !== SEEDING && found.mark !== SEEDED) {
      throw new Advice(
        `The database ${name} holds tables that the demo did not make.\n` +
          'Choose another: npm run dev -- --database NAME',
      );
    }
    await dropDatabase(name);
    await ensureDatabase(name);
  }
  if (!seeded) await mark(SEEDING);
  return { url, seeded, markSeeded: () => mark(SEEDED) };
}
