import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTreeRows } from '@/hooks/useGroupTree';
import { useSearch } from '@/hooks/useSearch';
import { SearchField } from '../fields/SearchField';
import { QueryList } from '../query/QueryList';
import { TreeRow } from './TreeRow';

// Long enough for a letter to be painted before its matches are drawn.
const SEARCH_PAUSE_MS = 30;

const Rows = memo(function Rows({ search, query, tree, renderGroup, header, empty }) {
  const { t } = useTranslation('audience');
  const { rows, flip } = useTreeRows(tree, search);
  const isNested = rows.some(({ canOpen }) => canOpen);
  // A match stands outside the tree, so it says where it lies.
  const describe = (group) =>
    [t(`common:groupKinds.${group.kind}`), search && tree.pathTo(group)].filter(Boolean).join(' · ');

  return (
    <QueryList
      dense
      query={query}
      items={rows}
      header={search ? null : header}
      empty={search ? { message: t('common:noMatches') } : (empty ?? { message: t('noGroups') })}
      renderItem={({ item: row }) => (
        <TreeRow row={row} isNested={isNested} onFlip={flip}>
          {renderGroup(row.group, describe(row.group))}
        </TreeRow>
      )}
    />
  );
});

/** The group tree under a search field. `renderGroup(group, description)` draws a row; `header` gives way to a search. */
export function GroupList(props) {
  const { t } = useTranslation('audience');
  const search = useSearch(SEARCH_PAUSE_MS);
  return (
    <>
      <SearchField label={t('searchGroups')} {...search.props} className="px-4 pb-2" />
      <Rows {...props} search={search.q ?? ''} />
    </>
  );
}
