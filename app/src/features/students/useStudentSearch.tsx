import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslate } from '../../i18n';
import { SearchInput } from '../../ui';

/** A list's search box. `noMatchState` is the list's empty state while there is a search, and null otherwise. */
export function useStudentSearch() {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  return {
    search,
    searchInput: <SearchInput label={t('students.search')} onSearch={setSearch} />,
    noMatchState:
      search === ''
        ? null
        : {
            icon: SearchX,
            title: t('students.noMatchTitle', { search }),
            message: t('students.noMatchMessage'),
          },
  };
}
