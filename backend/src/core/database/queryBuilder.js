import { CamelCasePlugin, Kysely, PostgresAdapter, PostgresQueryCompiler } from 'kysely';

// Names are camelCase in JavaScript and snake_case in SQL. As a plugin, Kysely's converter would copy every query's
// tree and every row, so only its two name functions are used.
const casing = new CamelCasePlugin();

class SnakeCaseCompiler extends PostgresQueryCompiler {
  sanitizeIdentifier(name) {
    return super.sanitizeIdentifier(casing.snakeCase(name));
  }
}

function toObjects({ fields, rows }) {
  const names = fields.map(({ name }) => casing.camelCase(name));
  return rows.map((values) => {
    const row = {};
    for (let n = 0; n < names.length; n++) row[names[n]] = values[n];
    return row;
  });
}

const compiler = new SnakeCaseCompiler();
const adapter = new PostgresAdapter();

/** Kysely on one open transaction, whose `query(text, values, rowMode)` is that of transact.js. */
export function createQueryBuilder(query) {
  const connection = {
    async executeQuery({ sql, parameters }) {
      const result = await query(sql, parameters, 'array');
      return { rows: toObjects(result), numAffectedRows: BigInt(result.rowCount ?? 0) };
    },
  };
  const driver = { async init() {}, acquireConnection: () => connection, releaseConnection() {} };
  return new Kysely({
    dialect: {
      createDriver: () => driver,
      createQueryCompiler: () => compiler,
      createAdapter: () => adapter,
    },
  });
}
