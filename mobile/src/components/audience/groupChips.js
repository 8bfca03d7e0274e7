import i18next from 'i18next';
import { GROUP_ICONS } from './groupIcons';

/** Chips for chosen groups. One that is archived or out of reach keeps a chip, so that it can be removed. */
export const groupChips = (groupIds, { query, tree }, onRemove) =>
  groupIds.map((id) => {
    const group = tree.byId.get(id);
    return {
      id,
      label: group?.name ?? i18next.t(query.data ? 'audience:unknownGroup' : 'audience:chosenGroup'),
      icon: GROUP_ICONS[group?.kind],
      tone: !group ? 'muted' : group.kind === 'partner' ? 'warning' : 'accent',
      onRemove: () => onRemove(id),
    };
  });
