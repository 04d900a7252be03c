import type { Kysely, PostgresPool } from 'kysely';
import type pg from 'pg';
import { gatherWrites } from '../gather-writes';
import { queryBuilder } from './pool';
import { preparedNameOf } from './prepared';
import type { Tables } from './tables';

/**
 * Kysely's own transaction waits for each answer before it sends the next
 * statement. Here `begin` leaves with the first, and those started together leave together.
 */
export async function inTransaction<T>(
  pool: pg.Pool,
  work: (transaction: Kysely<Tables>) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  const query = (text: string, values?: unknown[]) => {
    gatherWrites(client.connection.stream);
    return client.query({ text, values, name: preparedNameOf(text) });
  };
  const connection = { query: query as typeof client.query, release() {} };
  let isOver = false;
  const end = () => (isOver = true);
  const onlyThisClient: PostgresPool = {
    connect: () =>
      isOver
        ? Promise.reject(new Error('The transaction is over'))
        : Promise.resolve(connection),
    end: () => Promise.resolve(),
  };

  try {
    // Even if this fails, `work` is waited for, or the rest of it would run in no transaction.
    const begun = query('begin');
    begun.catch(end);
    const result = await work(queryBuilder(onlyThisClient)).finally(end);
    await begun;
    // After a failure that `work` ignored, PostgreSQL answers a commit with a rollback.
    const { command } = await client.query('commit');
    if (command !== 'COMMIT') throw new Error('The transaction was aborted');
    client.release();
    return result;
  } catch (error) {
    await client.query('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
