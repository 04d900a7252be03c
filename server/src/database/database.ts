import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import type pg from 'pg';
import { logFailure, unattended } from '../logging/unattended';
import { openPool, queryBuilder } from './pool';
import type { Tables } from './tables';
import { inTransaction } from './transaction';

interface Scope {
  pool: pg.Pool;
  pooled: Kysely<Tables>;
  open?: {
    transaction: Kysely<Tables>;
    alongside: Promise<unknown>[];
    afterCommit: (() => unknown)[];
  };
}

const ignore = () => undefined;

/** Even after a failure, each is waited for, or the rest of it would run in no transaction. */
async function allEnded(growing: Promise<unknown>[]): Promise<void> {
  for (const work of growing) await work.catch(ignore);
  await Promise.all(growing);
}

/** Its cause is committed, so its failure is only logged. */
function takeEffect(effect: () => unknown): void {
  try {
    const outcome = effect();
    if (outcome instanceof Promise) void unattended('An effect', outcome);
  } catch (error) {
    logFailure('An effect', error);
  }
}

/**
 * The way to PostgreSQL. A transaction follows the calls made inside it, so a
 * repository, a job and an event join their cause without being handed it.
 */
export class Database {
  /** Names this process's connections, by which other servers tell that it lives. */
  readonly serverId = randomUUID();
  /** For libraries that work outside our transactions, and must not wait behind them. */
  readonly sidePool: pg.Pool;
  /** Its commits wait for no disk, so a crash of PostgreSQL can undo the latest. */
  readonly unflushedPool: pg.Pool;

  private readonly pools: pg.Pool[] = [];
  private readonly scopes = new AsyncLocalStorage<Scope>();
  private readonly everyday: Scope;
  private readonly urgent: Scope;

  constructor(private readonly url: string) {
    this.everyday = this.addScope({ min: 2, max: 10 });
    this.urgent = this.addScope({ min: 3, max: 3 });
    this.sidePool = this.addPool({ min: 1, max: 4 });
    this.unflushedPool = this.addPool({
      min: 1,
      max: 2,
      options: '-c synchronous_commit=off',
    });
  }

  /** The current transaction, or else the pool. */
  get query(): Kysely<Tables> {
    const { open, pooled } = this.scope;
    return open?.transaction ?? pooled;
  }

  /** Runs `work` in a transaction, or in the one that is already open. */
  async atomically<T>(work: () => Promise<T>): Promise<T> {
    if (this.scope.open) return work();

    const scope = { ...this.scope };
    const afterCommit: (() => unknown)[] = [];
    const result = await inTransaction(scope.pool, async transaction => {
      const alongside: Promise<unknown>[] = [];
      scope.open = { transaction, alongside, afterCommit };
      const outcome = this.scopes.run(scope, work);
      alongside.unshift(outcome);
      await allEnded(alongside);
      return outcome;
    }).finally(() => (scope.open = undefined));
    afterCommit.forEach(takeEffect);
    return result;
  }

  /** Lets the transaction go on while `work` runs in it. The commit waits for it, and fails with it. */
  alongside(work: Promise<unknown>): void {
    if (!this.scope.open) throw new Error('No transaction is open');
    work.catch(ignore);
    this.scope.open.alongside.push(work);
  }

  /** Runs `effect` once the current transaction has committed, or now if there is none. */
  afterCommit(effect: () => unknown): void {
    if (this.scope.open) this.scope.open.afterCommit.push(effect);
    else takeEffect(effect);
  }

  /** Runs `work` on the connections kept for SOS, which no flood of fixes can take. */
  urgently<T>(work: () => Promise<T>): Promise<T> {
    return this.scopes.run(this.urgent, work);
  }

  /** Runs `work` outside the caller's transaction, on the everyday connections. */
  apart<T>(work: () => Promise<T>): Promise<T> {
    return this.scopes.run(this.everyday, work);
  }

  /** Waits for a named lock, which all servers share, and holds it until the transaction ends. */
  async lock(name: string): Promise<void> {
    await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
      this.query,
    );
  }

  /** Runs `work`, which commits as it goes, on one server at a time. */
  exclusively<T>(name: string, work: () => Promise<T>): Promise<T> {
    return this.atomically(async () => {
      await this.lock(name);
      await sql`set local idle_in_transaction_session_timeout = 0`.execute(
        this.query,
      );
      return this.apart(work);
    });
  }

  addPool(config: pg.PoolConfig): pg.Pool {
    const pool = openPool({
      connectionString: this.url,
      application_name: this.serverId,
      ...config,
    });
    this.pools.push(pool);
    return pool;
  }

  async close(): Promise<void> {
    await Promise.all(this.pools.splice(0).map(pool => pool.end()));
    // Left on, it would slow every promise of the process.
    this.scopes.disable();
  }

  private addScope(size: { min: number; max: number }): Scope {
    const pool = this.addPool({ ...size, pipeline: true });
    return { pool, pooled: queryBuilder(pool) };
  }

  private get scope(): Scope {
    return this.scopes.getStore() ?? this.everyday;
  }
}
