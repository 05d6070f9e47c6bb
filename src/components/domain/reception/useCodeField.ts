import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { TextInput } from 'react-native';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import type { TextFieldProps } from '../../ui/TextField';

/** A hardware scanner can start typing before the native field has been cleared of the previous code. */
const CONCATENATION_TIMEOUT_MS = 1000;

interface CodeField {
  /** Spread onto a `TextField`. */
  fieldProps: Omit<TextFieldProps, 'label'>;
  submitText: () => Promise<void>;
  focusField: () => void;
}

/**
 * A field for typed numbers and for hardware scanners, which type a code and Enter. Submitting
 * empties it for the next code. If `onSubmit` resolves to false the text comes back selected, so
 * that a person can correct it and a scanner overwrites it.
 */
export function useCodeField(onSubmit: (text: string) => Promise<boolean>): CodeField {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const lastEnterRef = useRef<{ nativeText: string; atMs: number } | null>(null);
  const [field, setField] = useState({ text: '', isSelected: false });
  const isActive = useIsScreenActive();

  // A scanner types only into the focused field, and opening a pilgrim takes the focus away.
  useEffect(() => {
    if (!isActive) return;
    if (lastEnterRef.current) inputRef.current?.focus();
    lastEnterRef.current = null;
  }, [isActive]);

  async function submitText(text: string): Promise<void> {
    setField({ text: '', isSelected: false });
    if (!(await onSubmit(text)))
      setField((current) => (current.text === '' ? { text, isSelected: true } : current));
  }

  function handleEnter(nativeText: string): void {
    const lastEnter = lastEnterRef.current;
    lastEnterRef.current = { nativeText, atMs: Date.now() };
    const isConcatenated =
      lastEnter !== null &&
      Date.now() - lastEnter.atMs < CONCATENATION_TIMEOUT_MS &&
      nativeText.startsWith(lastEnter.nativeText);
    const text = isConcatenated ? nativeText.slice(lastEnter.nativeText.length) : nativeText;
    if (text.trim() !== '') void submitText(text);
  }

  return {
    submitText: () => submitText(field.text),
    focusField: () => inputRef.current?.focus(),
    fieldProps: {
      ref: inputRef,
      value: field.text,
      selection: field.isSelected ? { start: 0, end: field.text.length } : undefined,
      onChangeText: (text) => setField({ text, isSelected: false }),
      onTouchStart: () => setField({ ...field, isSelected: false }),
      // State can lag behind a fast scanner; the event carries the field's real text.
      onSubmitEditing: ({ nativeEvent }) => handleEnter(nativeEvent.text),
      submitBehavior: 'submit',
      returnKeyType: 'search',
      contentKind: 'code',
      isLabelHidden: true,
      isClearable: true,
    },
  };
}
