import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

interface SearchText {
  /** Trimmed and debounced, for a request. */
  search: string;
  /** Spread onto a `SearchField`. */
  fieldProps: { value: string; onChangeText: (text: string) => void };
}

export function useSearchText(): SearchText {
  const [value, onChangeText] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timeoutId = setTimeout(() => setSearch(value.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [value]);
  return { search, fieldProps: { value, onChangeText } };
}
