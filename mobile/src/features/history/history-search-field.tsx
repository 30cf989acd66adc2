import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '../../components/ui/search-field';

/** A search blocks the JavaScript thread, so it waits for a pause in typing. */
const DEBOUNCE_MS = 200;

/** `onSearch` must keep its identity between renders. */
export function HistorySearchField({
  onSearch,
}: {
  onSearch: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  useEffect(() => {
    const timeout = setTimeout(() => onSearch(text), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text, onSearch]);

  return <SearchField placeholder={t('history.search')} value={text} onChangeText={setText} />;
}
