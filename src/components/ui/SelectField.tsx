import type { ReactNode } from 'react';
import { OptionSheet, type Option } from './OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';
import { useDisclosure } from './useDisclosure';

export interface SelectFieldProps<TValue extends string> extends Omit<
  PickerFieldProps,
  'valueText' | 'onPress'
> {
  options: readonly Option<TValue>[];
  value: TValue | null;
  onChange: (value: TValue) => void;
}

export function SelectField<TValue extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<TValue>): ReactNode {
  const sheet = useDisclosure();
  const valueText = options.find((option) => option.value === value)?.label ?? null;
  return (
    <>
      <PickerField {...fieldProps} valueText={valueText} onPress={sheet.open} />
      {sheet.isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
