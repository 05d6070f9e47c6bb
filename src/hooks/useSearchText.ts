import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_DELAY_MS = 250;

interface SearchText {
  /** Trimmed and debounced, for a request. */
  search: string;
  /** Spread onto a `SearchField`. */
  fieldProps: { value: string; onChangeText: (text: string) => void };
}

export function useSearchText(): SearchText {
  const [value, onChangeText] = useState('');
  const search = useDebouncedValue(value, DEBOUNCE_DELAY_MS).trim();
  return { search, fieldProps: { value, onChangeText } };
}
