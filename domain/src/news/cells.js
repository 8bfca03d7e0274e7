/** Under aggregate tracking, nothing is told about fewer people than this. */
export const SMALLEST_CELL = 5;

// A part is `{ location, language, size, recipients, read }`: the people who shared both at publication. `size` is how
// many they were then. A cell is a set of locations, or of languages, and holds the sum of their parts.

const DIMENSIONS = ['location', 'language'];

/** Maps each location, or each language, to the one that names its cell. */
const unmerged = (parts, dimension) => new Map(parts.map((part) => [part[dimension], part[dimension]]));

function join(cellOf, cells) {
  const joined = new Set(cells);
  for (const [key, cell] of cellOf) if (joined.has(cell)) cellOf.set(key, cells[0]);
}

/** Sizes of the cells that hold anyone, smallest first. */
function sizesOf(parts, dimension, cellOf, measure) {
  const sizes = new Map();
  for (const part of parts) {
    const cell = cellOf.get(part[dimension]);
    if (part[measure]) sizes.set(cell, (sizes.get(cell) ?? 0) + part[measure]);
  }
  return [...sizes].sort(([a, sizeA], [b, sizeB]) => sizeA - sizeB || (a < b ? -1 : 1));
}

function mergeSmallAtPublication(parts, dimension, cellOf) {
  const pool = [];
  let pooled = 0;
  for (const [cell, size] of sizesOf(parts, dimension, cellOf, 'size')) {
    if (size >= SMALLEST_CELL && (pooled === 0 || pooled >= SMALLEST_CELL)) break;
    pool.push(cell);
    pooled += size;
  }
  join(cellOf, pool);
}

/** Cells that have shrunk always join the same host, so that two looks at different times isolate none of them. */
function mergeShrunk(parts, dimension, cellOf) {
  const current = new Map(sizesOf(parts, dimension, cellOf, 'recipients'));
  const small = [...current.keys()].filter((cell) => current.get(cell) < SMALLEST_CELL);
  const hosts = [...sizesOf(parts, dimension, cellOf, 'size'), ...current].map(([cell]) => cell);
  const host = hosts.find((cell) => current.get(cell) >= SMALLEST_CELL);
  join(cellOf, host === undefined ? small : [host, ...small]);
}

/** Cells as nodes, with the number of people whom two of them share as the capacity between them. */
function overlapGraph(parts, cells, measure) {
  const graph = new Map();
  const add = (from, to, people) => {
    if (!graph.has(from)) graph.set(from, new Map());
    graph.get(from).set(to, (graph.get(from).get(to) ?? 0) + people);
  };
  for (const part of parts.filter((entry) => entry[measure])) {
    const [location, language] = DIMENSIONS.map((name) => `${name}:${cells[name].get(part[name])}`);
    add(location, language, part[measure]);
    add(language, location, part[measure]);
  }
  return graph;
}

/** The maximum flow between two nodes, counted no further than SMALLEST_CELL. */
function flowBetween(graph, source, sink) {
  const used = new Map();
  const spent = (from, to) => used.get(`${from} ${to}`) ?? 0;
  for (let flow = 0; flow < SMALLEST_CELL; flow++) {
    const cameFrom = new Map([[source, null]]);
    for (const node of cameFrom.keys()) {
      for (const [next, capacity] of graph.get(node)) {
        if (!cameFrom.has(next) && capacity > spent(node, next)) cameFrom.set(next, node);
      }
      if (cameFrom.has(sink)) break;
    }
    if (!cameFrom.has(sink)) return flow;
    for (let to = sink, from; (from = cameFrom.get(to)); to = from) {
      used.set(`${from} ${to}`, spent(from, to) + 1).set(`${to} ${from}`, spent(to, from) - 1);
    }
  }
  return SMALLEST_CELL;
}

function weaklyLinkedLanguages(parts, cells, measure) {
  const graph = overlapGraph(parts, cells, measure);
  let rest = sizesOf(parts, 'language', cells.language, measure).map(([cell]) => cell);
  while (rest.length > 1) {
    const [first, ...others] = rest;
    const flows = others.map((other) => flowBetween(graph, `language:${first}`, `language:${other}`));
    const weak = flows.findIndex((flow) => flow > 0 && flow < SMALLEST_CELL);
    if (weak >= 0) return [first, others[weak]];
    rest = others.filter((_, index) => flows[index] === 0);
  }
  return null;
}

/**
 * Subtracting languages from locations can isolate people too: a store of six, less the five who read Polish. The sets
 * that any sum or difference of cells isolates are exactly the cuts of the overlap graph, and once no cell is
 * small, every small cut runs between two languages. Those are merged until none is left.
 */
function mergeAcross(parts, cells, measure) {
  for (let pair; (pair = weaklyLinkedLanguages(parts, cells, measure));) join(cells.language, pair);
}

/** Adds parts up into `{ keys, recipients, read }`. Without `cellOf`, nothing is merged. */
export function sumCells(parts, dimension, cellOf = unmerged(parts, dimension)) {
  const sums = new Map();
  for (const part of parts) {
    const cell = cellOf.get(part[dimension]);
    if (!sums.has(cell)) sums.set(cell, { keys: new Set(), recipients: 0, read: 0 });
    const sum = sums.get(cell);
    sum.keys.add(part[dimension]);
    sum.recipients += part.recipients;
    sum.read += part.read;
  }
  return [...sums.values()].filter((sum) => sum.recipients).map((sum) => ({ ...sum, keys: [...sum.keys] }));
}

/** Both breakdowns, merged so that no cell and no sum or difference of cells is about fewer than five people. */
export function aggregateCells(parts) {
  const cells = { location: unmerged(parts, 'location'), language: unmerged(parts, 'language') };
  DIMENSIONS.forEach((dimension) => mergeSmallAtPublication(parts, dimension, cells[dimension]));
  mergeAcross(parts, cells, 'size');
  DIMENSIONS.forEach((dimension) => mergeShrunk(parts, dimension, cells[dimension]));
  mergeAcross(parts, cells, 'recipients');
  const [locations, languages] = DIMENSIONS.map((dimension) =>
    sumCells(parts, dimension, cells[dimension]).filter(({ recipients }) => recipients >= SMALLEST_CELL),
  );
  return { locations, languages };
}

/** Running totals `{ at, read }` from reads per period, in steps of at least `smallestStep` that end at `now`. */
export function readCurve(periods, now, smallestStep = 1) {
  const total = periods.reduce((sum, { read }) => sum + read, 0);
  const points = [];
  let read = 0;
  for (const period of periods) {
    read += period.read;
    const step = read - (points.at(-1)?.read ?? 0);
    const leavesEnough = read === total || total - read >= smallestStep;
    if (step >= smallestStep && leavesEnough && period.end < now) points.push({ at: period.end, read });
  }
  return [...points, { at: now, read: total }];
}
