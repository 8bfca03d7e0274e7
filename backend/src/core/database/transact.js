import pg from 'pg';
import { PLAN_ANEW } from './planner.js';
import { createQueryBuilder } from './queryBuilder.js';
import { RESTRICTED_ROLE } from './restrictedRole.js';
import { RowsQuery } from './rows.js';

export const ALL_ORGANIZATIONS = Symbol('all organizations');

const MAX_PREPARED_STATEMENTS = 1000;
const MAX_PREPARED_PARAMETERS = 60;
const statementNames = new Map();

/** Naming a statement has it planned once per connection; planning costs more than most queries here. */
function statementName(text, values) {
  if (!values?.length || values.length > MAX_PREPARED_PARAMETERS) return undefined;
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, text.includes(PLAN_ANEW) ? undefined : `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

const scopeSettings = (scope) =>
  scope === ALL_ORGANIZATIONS
    ? `SET LOCAL crewline.org = ''; SET LOCAL crewline.all_orgs = 'on'`
    : `SET LOCAL crewline.org = ${pg.escapeLiteral(scope)}; SET LOCAL crewline.all_orgs = ''`;

/** Statements sent in one tick leave in one write. Each write wakes the database, which costs more than a lookup. */
function send(client, statement) {
  const { stream } = client.connection;
  if (!stream.writableCorked) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return client.query(statement);
}

/**
 * Returns `transact({ scope, readOnly }, work)`. Row-level security confines `work` to `scope`: one
 * organization's id, or ALL_ORGANIZATIONS. Connections are pipelined, so BEGIN travels with the first query.
 */
export function createTransact(pool, { needsRestrictedRole, onStatement }) {
  const stepDown = needsRestrictedRole ? `SET LOCAL ROLE ${RESTRICTED_ROLE};` : '';

  return async function transact({ scope, readOnly }, work) {
    const client = await pool.connect();
    let open = true;
    function admit(text, values) {
      if (!open) throw new Error('The transaction has ended');
      onStatement?.(text);
      return statementName(text, values);
    }
    const query = (text, values) => send(client, { text, values, name: admit(text, values) });
    const queryRows = (text, values) =>
      send(client, new RowsQuery(text, values, admit(text, values))).answer();
    const setScope = (next) => query(scopeSettings(next));

    const end = async (command) => {
      open = false;
      try {
        const result = await send(client, command);
        client.release();
        return result.command;
      } catch (error) {
        client.release(error);
        throw error;
      }
    };

    const begun = send(client, `BEGIN ${readOnly ? 'READ ONLY' : ''}; ${stepDown} ${scopeSettings(scope)}`);
    let result;
    try {
      [, result] = await Promise.all([
        begun,
        work({ db: createQueryBuilder(queryRows), connection: { query }, setScope }),
      ]);
    } catch (error) {
      await end('ROLLBACK').catch(() => {});
      throw error;
    }
    if (readOnly) {
      // A read has nothing to lose: neither its answer nor the connection's next transaction waits for the commit.
      open = false;
      send(client, 'COMMIT').catch(() => {});
      client.release();
    } else if ((await end('COMMIT')) !== 'COMMIT')
      throw new Error('A failed statement undid the transaction');
    return result;
  };
}
