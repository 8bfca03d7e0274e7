import { useMemo, useState } from 'react';
import { useGroups } from '@/api/groups';
import { groupTree } from '@/utils/groupTree';
import { toggled } from '@/utils/toggled';

const FEW_GROUPS = 25;

const isInUse = (group) => !group.archived;
export const anyGroup = () => true;

/** The groups' query, and an index of those to `keep`. That function must stay the same between renders. */
export function useGroupTree(keep = isInUse) {
  const query = useGroups();
  const { data } = query;
  const tree = useMemo(() => groupTree(data?.groups.filter(keep) ?? []), [data, keep]);
  return { query, tree };
}

/** The rows to list: those that match `search`, else the tree. A small tree starts open, a large one closed. */
export function useTreeRows(tree, search) {
  const [flipped, setFlipped] = useState([]);
  const rows = useMemo(() => {
    const startsOpen = tree.groups.length <= FEW_GROUPS;
    return search ? tree.search(search) : tree.rows((group) => startsOpen !== flipped.includes(group.id));
  }, [tree, search, flipped]);
  return { rows, flip: (id) => setFlipped(toggled(flipped, id)) };
}
