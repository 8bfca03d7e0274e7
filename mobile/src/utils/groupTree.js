import { foldText, searchWords } from '#domain/text.js';

const byName = new Intl.Collator(undefined, { numeric: true });

/** Indexes a flat list of groups. One whose parent is not in the list stands at the top. */
export function groupTree(groups) {
  const byId = new Map(groups.map((group) => [group.id, group]));
  const children = new Map();
  const isPartner = (group) => Number(group.kind === 'partner');
  const sorted = [...groups].sort((a, b) => isPartner(a) - isPartner(b) || byName.compare(a.name, b.name));
  for (const group of sorted) {
    const parentId = byId.has(group.parentId) ? group.parentId : null;
    if (!children.has(parentId)) children.set(parentId, []);
    children.get(parentId).push(group);
  }
  let foldedNames;

  const childrenOf = (id) => children.get(id) ?? [];

  /** The groups above this one, the highest first. */
  function ancestorsOf(group) {
    const parent = byId.get(group.parentId);
    return parent ? [...ancestorsOf(parent), parent] : [];
  }

  /** The rows of the tree in reading order, going down only into groups that are open. */
  const rows = (isOpen, parentId = null, depth = 0) =>
    childrenOf(parentId).flatMap((group) => {
      const canOpen = children.has(group.id);
      const open = canOpen && isOpen(group, depth);
      return [
        { id: group.id, group, depth, canOpen, open },
        ...(open ? rows(isOpen, group.id, depth + 1) : []),
      ];
    });

  function search(query) {
    const words = searchWords(query);
    foldedNames ??= sorted.map((group) => foldText(group.name));
    return sorted
      .filter((_group, index) => words.every((word) => foldedNames[index].includes(word)))
      .map((group) => ({ id: group.id, group, depth: 0 }));
  }

  const pathTo = (group) =>
    ancestorsOf(group)
      .map(({ name }) => name)
      .join(' › ');

  return { groups: sorted, byId, ancestorsOf, pathTo, rows, search };
}
