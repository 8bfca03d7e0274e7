import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function runOnPostgres(statement, serverUrl = POSTGRES_URL) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on a PostgreSQL server. */
export async function createTestDatabase(serverUrl = POSTGRES_URL) {
  const name = `crewline_test_${randomBytes(8).toString('hex')}`;
  await runOnPostgres(`CREATE DATABASE ${name}`, serverUrl);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { name, url: url.href, drop: () => runOnPostgres(`DROP DATABASE ${name} WITH (FORCE)`, serverUrl) };
}
