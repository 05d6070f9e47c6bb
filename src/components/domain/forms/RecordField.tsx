import type { ReactNode } from 'react';
import type { Option } from '../../ui/OptionSheet';
import { PickerField, type PickerFieldProps } from '../../ui/PickerField';
import { useDisclosure } from '../../ui/useDisclosure';
import { RecordSheet, type UseRecordOptions } from '../common/RecordSheet';

export interface RecordFieldProps extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  useOptions: UseRecordOptions;
  value: Option | null;
  onChange: (option: Option) => void;
}

/** Selects one of the server's records. The value keeps its label, so showing it needs no request. */
export function RecordField({
  useOptions,
  value,
  onChange,
  ...fieldProps
}: RecordFieldProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField {...fieldProps} valueText={value?.label ?? null} onPress={sheet.open} />
      {sheet.isOpen && (
        <RecordSheet
          title={fieldProps.label}
          useOptions={useOptions}
          selectedIds={value ? [value.value] : []}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
