import { CamelCasePlugin } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';

const { TIMESTAMPTZ } = pg.types.builtins;
const parseTime = pg.types.getTypeParser(TIMESTAMPTZ);

class StoredTime extends Date {
  #json;

  toJSON() {
    return (this.#json ??= super.toJSON());
  }
}

// Everyone's lists hold the same few times, and reading and writing them anew took a fifth of a request.
// So rows share these objects, and nothing may change one.
const times = new LRUCache({ max: 5000, memoMethod: (text) => new StoredTime(parseTime(text)) });

const parserOf = (type) => (type === TIMESTAMPTZ ? (text) => times.memo(text) : pg.types.getTypeParser(type));

// Names are camelCase in JavaScript and snake_case in SQL. As a plugin, Kysely's converter would copy every query's
// tree and every row, so only its two name functions are used.
export const casing = new CamelCasePlugin();

const layouts = new LRUCache({
  max: 1000,
  memoMethod(_key, _stale, { context: fields }) {
    const names = fields.map(({ name }) => casing.camelCase(name));
    // Copies of one object share its layout. One that grows key by key turns into a slow dictionary.
    const emptyRow = { ...Object.fromEntries(names.map((name) => [name, null])) };
    return { names, emptyRow, parsers: fields.map(({ dataTypeID }) => parserOf(dataTypeID)) };
  },
});

function toObjects(fields, rows) {
  const key = fields.map(({ name, dataTypeID }) => `${name} ${dataTypeID}`).join();
  const { names, emptyRow, parsers } = layouts.memo(key, { context: fields });
  return rows.map((texts) => {
    const row = { ...emptyRow };
    for (let n = 0; n < texts.length; n++) if (texts[n] !== null) row[names[n]] = parsers[n](texts[n]);
    return row;
  });
}

/** A query that keeps its rows as they arrive, to make objects with camelCase keys of them in one step. */
export class RowsQuery extends pg.Query {
  #fields = [];
  #rows = [];
  #ended = new Promise((resolve) => (this.callback = (error, result) => resolve({ error, result })));

  constructor(text, values, name) {
    super(text, values);
    this.name = name;
  }

  handleRowDescription({ fields }) {
    this.#fields = fields;
  }

  handleDataRow({ fields: texts }) {
    this.#rows.push(texts);
  }

  /** What Kysely expects of a driver. */
  async answer() {
    const { error, result } = await this.#ended;
    if (error) {
      // Its own stack leads to the socket, and this one to the caller.
      Error.captureStackTrace(error);
      throw error;
    }
    return { rows: toObjects(this.#fields, this.#rows), numAffectedRows: BigInt(result.rowCount ?? 0) };
  }
}
