import { CompiledQuery } from 'kysely';
import type pg from 'pg';
import type PgBoss from 'pg-boss';
import type { Database } from '../database/database';
import { keepPlanOf } from '../database/prepared';

export const throughPool = (pool: pg.Pool): PgBoss.ConnectionOptions => ({
  db: { executeSql: (text, values) => pool.query(text, values) },
});

/** Sends pg-boss's statements through the current transaction or pool. */
export const throughScope = (
  database: Database,
  { keepsPlans = false } = {},
): PgBoss.ConnectionOptions => ({
  db: {
    executeSql(text, values) {
      if (keepsPlans) keepPlanOf(text);
      return database.query.executeQuery(CompiledQuery.raw(text, values));
    },
  },
});
