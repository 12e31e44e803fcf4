import {useDeferredValue, useMemo, useState} from 'react';
import {search, type SearchIndex} from './search';

interface Search<Item> {
  query: string;
  setQuery: (query: string) => void;
  found: Item[];
}

/** Filters a list as the seller types. The typed letters show before the list catches up. */
export function useSearch<Item>(index: SearchIndex<Item>): Search<Item> {
  const [query, setQuery] = useState('');
  const shownQuery = useDeferredValue(query);
  const found = useMemo(() => search(index, shownQuery), [index, shownQuery]);
  return {query, setQuery, found};
}
