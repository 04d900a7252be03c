import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** The PostgreSQL server that the demo, the tests and the benchmarks make their databases on. */
export function databaseServerUrl(): string {
  const user = encodeURIComponent(userInfo().username);
  return (
    process.env.DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432/postgres`
  );
}

function urlOf(name: string): string {
  const url = new URL(databaseServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function onServer(text: string, values?: unknown[]) {
  const client = new pg.Client(databaseServerUrl());
  try {
    await client.connect();
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string) {
  const found = await onServer('select from pg_database where datname = $1', [
    name,
  ]);
  const created = found.rowCount === 0;
  if (created) await onServer(`create database ${pg.escapeIdentifier(name)}`);
  return { url: urlOf(name), created };
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}

export async function scratchDatabase(purpose: string) {
  const name = `mitaine_${purpose}_${randomBytes(6).toString('hex')}`;
  const { url } = await ensureDatabase(name);
  return { url, drop: () => dropDatabase(name) };
}
