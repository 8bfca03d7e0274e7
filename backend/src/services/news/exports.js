import { csvDownload } from '#core/csv.js';
import { allItems } from '#core/paging.js';
import { wordingForActor } from '#core/wording.js';
import { loadFollowedArticle } from '#policies/news.js';
import { audit } from '../shared/audit.js';
import { listPeople, listRecords } from './followUp.js';
import { getBreakdown, getReach } from './reach.js';

// Both files are made from the services behind the screens, so that they can tell no more than those.

const ROWS_AT_ONCE = 1000;

async function begin({ actor, transact }, id, subject) {
  const { article } = await transact(async (ctx) => {
    const loaded = await loadFollowedArticle(ctx, id);
    await audit(ctx, 'article.exported', id, { subject });
    return loaded;
  });
  const t = wordingForActor(actor);
  const words = t('news:csv', { returnObjects: true });
  const word = (key) => words[key];
  const read = (service, query) => transact((ctx) => service(ctx, id, query), { readOnly: true });
  return {
    article,
    word,
    read,
    all: (service, query) => allItems((cursor) => read(service, { ...query, cursor, limit: ROWS_AT_ONCE })),
    personCells: ({ person, locations }) => [
      person.displayName ?? word('formerMember'),
      locations.join(', '),
    ],
    download: (name, header, rows) =>
      csvDownload({ name: word(name), language: t.lng, header: header.map(word), rows }),
  };
}

export async function exportAcknowledgements(caller, id) {
  const { article, word, all, personCells, download } = await begin(caller, id, 'acknowledgements');
  async function* rows() {
    for await (const record of all(listRecords)) {
      const { acknowledgedAt, revision, language, sourceRevision } = record;
      const state = word(record.superseded ? 'superseded' : 'acknowledged');
      const machine = word(record.machine ? 'yes' : 'no');
      yield [...personCells(record), state, acknowledgedAt, revision, language, sourceRevision, machine];
    }
    if (!article.requiresAck) return;
    for await (const reader of all(listPeople, { state: 'pending' })) {
      yield [...personCells(reader), word('pending'), '', '', '', '', ''];
    }
  }
  const header = ['name', 'location', 'state', 'time', 'revision', 'language', 'sourceRevision', 'machine'];
  return download('acknowledgementsFile', header, rows());
}

export async function exportReach(caller, id) {
  const { word, read, all, personCells, download } = await begin(caller, id, 'reach');
  const { tracking, locations, languages } = await read(getBreakdown);
  const total = await read(getReach);
  const row = (kind, names, cell) => {
    const others = ['withoutLocation', 'addedLater'].filter((flag) => cell[flag]).map(word);
    return [word(kind), [...names, ...others].join(' + '), cell.recipients, cell.read, '', ''];
  };
  async function* rows() {
    yield row('total', [], total);
    const namesOf = (cell) => cell.groups.map(({ name }) => name);
    for (const cell of locations) yield row('location', namesOf(cell), cell);
    for (const cell of languages) yield row('language', cell.languages, cell);
    for (const state of tracking === 'named' ? ['read', 'unread'] : []) {
      for await (const reader of all(listPeople, { state })) {
        const [name, places] = personCells(reader);
        yield [word('person'), name, 1, reader.at ? 1 : 0, reader.at ?? '', places];
      }
    }
  }
  return download('reachFile', ['by', 'name', 'recipients', 'read', 'time', 'location'], rows());
}
