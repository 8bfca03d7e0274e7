import { useTranslation } from 'react-i18next';
import { useTreeRows } from '@/hooks/useGroupTree';
import { ExternalMark } from '../ExternalMark';
import { Icon } from '../Icon';
import { OptionRow } from '../OptionRow';
import { QueryList } from '../query/QueryList';
import { GROUP_ICONS } from './groupIcons';
import { TreeRow } from './TreeRow';

/** The group tree with a checkbox on each row. `noteOn(group)` may replace a row's second line. */
export function GroupOptions({ query, tree, search, selectedIds, onToggle, noteOn, header }) {
  const { t } = useTranslation('audience');
  const { rows, flip } = useTreeRows(tree, search);
  const selected = new Set(selectedIds);
  const describe = (group) =>
    noteOn?.(group) ??
    [t(`common:groupKinds.${group.kind}`), search && tree.pathTo(group)].filter(Boolean).join(' · ');

  return (
    <QueryList
      dense
      query={query}
      items={rows}
      header={header}
      empty={{ message: search ? t('common:noMatches') : t('noGroups') }}
      renderItem={({ item: row }) => (
        <TreeRow row={row} onFlip={flip}>
          <OptionRow
            multiple
            label={row.group.name}
            description={describe(row.group)}
            leading={<Icon icon={GROUP_ICONS[row.group.kind]} />}
            trailing={row.group.kind === 'partner' && <ExternalMark />}
            selected={selected.has(row.id)}
            onPress={() => onToggle(row.group)}
          />
        </TreeRow>
      )}
    />
  );
}
