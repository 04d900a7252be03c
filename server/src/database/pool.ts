import { SECOND } from '@mitaine/contract';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
} from 'kysely';
import pg from 'pg';
import { logFailure } from '../logging/unattended';
import type { Tables } from './tables';

export function openPool({ options = '', ...config }: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // A server that freezes or is cut off mid-transaction must not hold its watches' rows.
    idle_in_transaction_session_timeout: 30 * SECOND,
    // Compiling a plan takes longer than any of our statements runs.
    options: `-c jit=off ${options}`,
    ...config,
  });
  // A cut connection emits on its client, and on the pool if idle. Unheard, either ends the process.
  pool.on('connect', client =>
    client.on('error', error => {
      if (!pool.ending) logFailure('A database connection', error);
    }),
  );
  pool.on('error', () => undefined);
  return pool;
}

// Keys inside JSON stay as they are, so an object that SQL builds comes back in snake_case.
const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

export const queryBuilder = (pool: PostgresPool) =>
  new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins });
