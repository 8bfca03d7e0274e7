import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { RESTRICTED_ROLE } from './restrictedRole.js';

export const ALL_ORGANIZATIONS = Symbol('all organizations');

const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_PARAMETERS = 60;
const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
const statementNames = new Map();

/** Naming a statement has it planned once per connection; planning costs more than most queries here. */
function statementName(text, values) {
  if (!values?.length || values.length > MAX_PREPARED_PARAMETERS) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

const scopeSettings = (scope) =>
  scope === ALL_ORGANIZATIONS
    ? `SET LOCAL crewline.org = ''; SET LOCAL crewline.all_orgs = 'on'`
    : `SET LOCAL crewline.org = ${pg.escapeLiteral(scope)}; SET LOCAL crewline.all_orgs = ''`;

/**
 * Returns `transact({ scope, readOnly }, work)`. Row-level security confines `work` to `scope`: one
 * organization's id, or ALL_ORGANIZATIONS. Connections are pipelined, so BEGIN travels with the first query.
 */
export function createTransact(pool, { needsRestrictedRole, onStatement }) {
  const stepDown = needsRestrictedRole ? `SET LOCAL ROLE ${RESTRICTED_ROLE};` : '';

  return async function transact({ scope, readOnly }, work) {
    const client = await pool.connect();
    let open = true;
    const connection = {
      query(text, values) {
        if (!open) throw new Error('The transaction has ended');
        onStatement?.(text);
        return client.query({ text, values, name: statementName(text, values) });
      },
      release() {},
    };
    const db = new Kysely({ dialect: new PostgresDialect({ pool: { connect: () => connection } }), plugins });
    const setScope = (next) => connection.query(scopeSettings(next));

    const end = async (command) => {
      open = false;
      try {
        const result = await client.query(command);
        client.release();
        return result.command;
      } catch (error) {
        client.release(error);
        throw error;
      }
    };

    const begun = client.query(`BEGIN ${readOnly ? 'READ ONLY' : ''}; ${stepDown} ${scopeSettings(scope)}`);
    let result;
    try {
      [, result] = await Promise.all([begun, work({ db, connection, setScope })]);
    } catch (error) {
      await end('ROLLBACK').catch(() => {});
      throw error;
    }
    // A read has nothing to lose, so its answer does not wait for the commit.
    if (readOnly) end('COMMIT').catch(() => {});
    else if ((await end('COMMIT')) !== 'COMMIT') throw new Error('A failed statement undid the transaction');
    return result;
  };
}
