import { ExternalMark } from '../ExternalMark';
import { Icon } from '../Icon';
import { OptionRow } from '../OptionRow';
import { GROUP_ICONS } from './groupIcons';
import { GroupList } from './GroupList';

/** The group tree with a checkbox on each row. `noteOn(group)` may replace a row's second line. */
export function GroupOptions({ selectedIds, onToggle, noteOn, ...list }) {
  const selected = new Set(selectedIds);
  const renderGroup = (group, description) => (
    <OptionRow
      multiple
      label={group.name}
      description={noteOn?.(group) ?? description}
      leading={<Icon icon={GROUP_ICONS[group.kind]} />}
      trailing={group.kind === 'partner' && <ExternalMark />}
      selected={selected.has(group.id)}
      onPress={() => onToggle(group)}
    />
  );
  return <GroupList {...list} renderGroup={renderGroup} />;
}
