import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function runOnPostgres(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function createTestDatabase() {
  const name = `crewline_test_${randomBytes(8).toString('hex')}`;
  await runOnPostgres(`CREATE DATABASE ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { name, url: url.href, drop: () => runOnPostgres(`DROP DATABASE ${name} WITH (FORCE)`) };
}
