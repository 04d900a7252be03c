import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { adviseOnDatabase, parseDatabaseUrl } from './database-advice';

const LINUX_SOCKETS = '/var/run/postgresql';

/** The PostgreSQL server that the demo, the tests and the benchmarks make their databases on. */
function databaseServerUrl(): URL {
  const user = encodeURIComponent(userInfo().username);
  // On Linux, PostgreSQL asks for a password over TCP but knows the OS user on its socket.
  const socket = existsSync(`${LINUX_SOCKETS}/.s.PGSQL.5432`)
    ? `?host=${LINUX_SOCKETS}`
    : '';
  return parseDatabaseUrl(
    process.env.DATABASE_URL ??
      `postgres://${user}@127.0.0.1:5432/postgres${socket}`,
  );
}

function urlOf(name: string): string {
  const url = databaseServerUrl();
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement, on a connection of its own. */
export async function queryOnce<Row extends object>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client(url);
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

const onServer = (text: string, values?: unknown[]) =>
  queryOnce(databaseServerUrl().href, text, values).catch((error: unknown) => {
    throw adviseOnDatabase(databaseServerUrl(), error);
  });

export async function ensureDatabase(name: string, template = 'template1') {
  const found = await onServer('select from pg_database where datname = $1', [
    name,
  ]);
  if (found.length === 0)
    await onServer(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}`,
    );
  return { url: urlOf(name) };
}

export async function dropDatabase(name: string): Promise<void> {
  // Not `with (force)`, which refuses an ordinary user while autovacuum is at work.
  await onServer(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)}`);
}

export async function scratchDatabase(purpose: string, template?: string) {
  const name = `mitaine_${purpose}_${randomBytes(6).toString('hex')}`;
  const { url } = await ensureDatabase(name, template);
  return { name, url, drop: () => dropDatabase(name) };
}
