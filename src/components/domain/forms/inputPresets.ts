import type { TextFieldProps } from '../../ui/TextField';

/** For flight, airport, document and room codes. */
export const CODE_INPUT = {
  contentKind: 'code',
  autoCapitalize: 'characters',
} satisfies Partial<TextFieldProps>;

export const INTEGER_INPUT = {
  contentKind: 'code',
  inputMode: 'numeric',
} satisfies Partial<TextFieldProps>;
