import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslate } from '../i18n';
import { SearchInput } from './inputs/TextInput';

/** A list shorter than this needs no search box. */
export const MIN_SEARCHABLE_ROW_COUNT = 10;

/**
 * Narrows a loaded list to the items whose text contains every typed word.
 * `searchInput` is null for a short list. `noMatchState` is null unless the search hides every item.
 */
export function useListSearch<Item>(items: Item[] | undefined, getText: (item: Item) => string) {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  if (!items || items.length < MIN_SEARCHABLE_ROW_COUNT)
    return { matchingItems: items, searchInput: null, noMatchState: null };

  const words = search.toLowerCase().split(/\s+/);
  const matchingItems = items.filter((item) =>
    words.every((word) => getText(item).toLowerCase().includes(word)),
  );
  return {
    matchingItems,
    searchInput: <SearchInput label={t('common.search')} onSearch={setSearch} />,
    noMatchState: matchingItems.length > 0 ? null : { icon: SearchX, title: t('common.noMatch', { search }) },
  };
}
