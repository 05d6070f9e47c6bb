import type { ReactNode } from 'react';
import { MAX_NAME_LENGTH } from '../../../server/src/rules/limits';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      isLabelHidden
      isClearable
      placeholder={props.label}
      icon="search-outline"
      returnKeyType="search"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
    />
  );
}
