import { Kysely, PostgresAdapter, PostgresQueryCompiler } from 'kysely';
import { casing } from './rows.js';

class SnakeCaseCompiler extends PostgresQueryCompiler {
  sanitizeIdentifier(name) {
    return super.sanitizeIdentifier(casing.snakeCase(name));
  }
}

const compiler = new SnakeCaseCompiler();
const adapter = new PostgresAdapter();

/** Kysely on one open transaction, whose `queryRows(text, values)` is that of transact.js. */
export function createQueryBuilder(queryRows) {
  const connection = { executeQuery: ({ sql, parameters }) => queryRows(sql, parameters) };
  const driver = { async init() {}, acquireConnection: () => connection, releaseConnection() {} };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createQueryCompiler: () => compiler,
      createAdapter: () => adapter,
    },
  });
}
