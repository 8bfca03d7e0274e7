import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasKeyboard } from '@/platform/keyboard';
import { matchesSearch } from '@/utils/matchesSearch';
import { EmptyState } from './EmptyState';
import { SearchField } from './fields/SearchField';
import { List } from './List';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

const SEARCH_FROM = 9;

const keyOf = (option) => String(option.value);

/**
 * Asks for one of `options`, with a search when they are many. Mount it to show it.
 * `optionFor` may turn what was typed into a further option.
 */
export function OptionSheet({ title, subtitle, options, optionFor, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchable = options.length >= SEARCH_FROM;

  const matches = matchesSearch(query);
  const found = options.filter((option) => matches(`${option.label} ${option.description ?? ''}`));
  const typed = optionFor?.(query.trim());
  if (typed && !found.some((option) => option.value === typed.value)) found.push(typed);

  function choose(option) {
    onClose();
    onChange(option.value);
  }

  const row = (option) => (
    <OptionRow
      key={searchable ? undefined : keyOf(option)}
      label={option.label}
      description={option.description}
      selected={option.value === value}
      onPress={() => choose(option)}
    />
  );

  return (
    <Sheet visible tall={searchable} title={title} subtitle={subtitle} onClose={onClose}>
      {searchable ? (
        <>
          <SearchField
            value={query}
            onChange={setQuery}
            autoFocus={hasKeyboard()}
            onSubmitEditing={() => query.trim() && found[0] && choose(found[0])}
            className="px-4 pb-2"
          />
          <List
            dense
            data={found}
            keyExtractor={keyOf}
            renderItem={({ item }) => row(item)}
            ListEmptyComponent={<EmptyState message={t('noMatches')} />}
          />
        </>
      ) : (
        options.map(row)
      )}
    </Sheet>
  );
}
