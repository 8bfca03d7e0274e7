import { problem } from '#domain/validation.js';
import { newId } from '#core/ids.js';

const keyOf = (name) => name.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').replace(/ ?> ?/g, '>');

/** Finds groups by "Name" or "Parent > Name" without case, and plans one for each plain name that is new. */
export function createGroupFinder(groups, newKind) {
  const byId = new Map(groups.map((group) => [group.id, group]));
  const byName = new Map();
  const index = (name, group) => byName.set(keyOf(name), [...(byName.get(keyOf(name)) ?? []), group]);
  for (const group of groups.filter(({ archived }) => !archived)) {
    index(group.name, group);
    if (group.parentId) index(`${byId.get(group.parentId).name}>${group.name}`, group);
  }
  const planned = [];

  return {
    planned,
    byId,

    /** `{ group }` or `{ why }`. A new group that a partner names first becomes a partner group. */
    find(name, { forPartner }) {
      const matches = byName.get(keyOf(name)) ?? [];
      if (matches.length === 1) return { group: matches[0] };
      if (matches.length) return { why: problem('imports:ambiguousGroup', { name }) };
      if (name.includes('>')) return { why: problem('imports:unknownPath', { name }) };
      const group = { id: newId(), name, kind: forPartner ? 'partner' : newKind };
      planned.push(group);
      byId.set(group.id, group);
      index(name, group);
      return { group };
    },
  };
}
